import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import type { Settings } from '../domain/settings';
import { createI18n } from '../i18n/createI18n';
import { AppThemeContext, darkTheme, lightTheme } from '../theme/appTheme';

interface PresentationProviderProps extends Pick<Settings, 'appearance' | 'language'> {
  children: ReactNode;
}

/** Provides the theme and the translations, resolving `system` from the device. */
export function PresentationProvider({ appearance, language, children }: PresentationProviderProps): ReactNode {
  const systemAppearance = useColorScheme();
  const [systemLocale] = useLocales();
  const isDark = (appearance === 'system' ? systemAppearance : appearance) === 'dark';
  const systemLanguage = systemLocale.languageCode === 'ko' ? 'ko' : 'en';
  const resolvedLanguage = language === 'system' ? systemLanguage : language;
  const i18n = useMemo(() => createI18n(resolvedLanguage), [resolvedLanguage]);

  return (
    <AppThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </AppThemeContext>
  );
}
