import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ChoiceRow } from '../../components/ChoiceRow';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { TabScreenFrame } from '../../components/TabScreenFrame';
import { useSetting, useSettingsStore } from '../../contexts/SettingsContext';
import { APPEARANCES, isFingerDrawingEnabled, LANGUAGES, PAGE_LAYOUTS } from '../../domain/settings';
import { useScreenGutter } from '../../hooks/useScreenGutter';
import { spacing } from '../../theme/tokens';
import { AccountGroup } from './AccountGroup';
import { GestureSensitivityRow } from './GestureSensitivityRow';
import { useTrashEntries } from './useTrashEntries';

const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;

function ReadingGroup(): ReactNode {
  const { t } = useTranslation();
  const settingsStore = useSettingsStore();
  const layout = useSetting((settings) => settings.defaultLayout);
  const isFingerDrawingOn = useSetting(isFingerDrawingEnabled);
  return (
    <RowGroup title={t('settings.groups.reading')}>
      <ChoiceRow
        icon="book-open-outline"
        label={t('settings.defaultLayout')}
        value={layout}
        options={PAGE_LAYOUTS.map((value) => ({
          value,
          label: t('common.pageCount', { count: value }),
          description: value === 4 ? t('settings.fourPageLayoutHint') : undefined,
        }))}
        onChange={(value) => settingsStore.setState({ defaultLayout: value })}
      />
      <GestureSensitivityRow />
      <SwitchRow
        icon="hand-back-right-outline"
        label={t('settings.fingerDrawing')}
        isOn={isFingerDrawingOn}
        onChange={(isOn) => settingsStore.setState({ fingerDrawingOverride: isOn })}
      />
    </RowGroup>
  );
}

function GeneralGroup(): ReactNode {
  const { t } = useTranslation();
  const settingsStore = useSettingsStore();
  const language = useSetting((settings) => settings.language);
  const appearance = useSetting((settings) => settings.appearance);
  const navigation = useNavigation();
  const trashEntryCount = useTrashEntries().data?.length ?? 0;
  return (
    <RowGroup title={t('settings.groups.general')}>
      <ChoiceRow
        icon="translate"
        label={t('settings.language')}
        value={language}
        options={LANGUAGE_CHOICES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
        onChange={(value) => settingsStore.setState({ language: value })}
      />
      <ChoiceRow
        icon="theme-light-dark"
        label={t('settings.appearance')}
        value={appearance}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) }))}
        onChange={(value) => settingsStore.setState({ appearance: value })}
      />
      <ListRow
        icon="trash-can-outline"
        label={t('settings.trash.title')}
        value={trashEntryCount > 0 ? t('settings.trash.itemCount', { count: trashEntryCount }) : undefined}
        onPress={() => navigation.navigate('Trash')}
      />
      <ListRow
        icon="information-outline"
        label={t('settings.about.title')}
        onPress={() => navigation.navigate('About')}
      />
    </RowGroup>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const gutter = useScreenGutter();
  return (
    <TabScreenFrame title={t('common.tabs.settings')}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.columns, { paddingHorizontal: gutter }]}
      >
        <View style={styles.column}>
          <AccountGroup />
          <ReadingGroup />
        </View>
        <View style={styles.column}>
          <GeneralGroup />
        </View>
      </ScrollView>
    </TabScreenFrame>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xl, paddingBottom: spacing.xxl },
  // The columns are side by side when each can be this wide.
  column: { flexBasis: 420, flexGrow: 1, flexShrink: 1, gap: spacing.xl },
});
