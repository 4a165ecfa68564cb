import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useDownloadFailureToast } from '../hooks/useDownloadFailureToast';
import { useConflictToast } from '../hooks/useConflictToast';
import { useSessionExpiryToast } from '../hooks/useSessionExpiryToast';
import { useTokenRevocation } from '../hooks/useTokenRevocation';
import { ImportHost } from '../screens/import/ImportHost';
import { OmrManualClipsScreen } from '../screens/omr/clipping/OmrManualClipsScreen';
import { OmrExpiryHost } from '../screens/omr/OmrExpiryHost';
import { OmrResultScreen } from '../screens/omr/result/OmrResultScreen';
import { OmrSetupScreen } from '../screens/omr/setup/OmrSetupScreen';
import { OmrSheetScreen } from '../screens/omr/sheet/OmrSheetScreen';
import { ReaderScreen } from '../screens/reader/ReaderScreen';
import { ReviewScreen } from '../screens/review/ReviewScreen';
import type { StackRoutes } from '../screens/routes';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { TrashScreen } from '../screens/settings/TrashScreen';
import { type AppTheme, useAppTheme } from '../theme/appTheme';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

function createNavigationTheme({ isDark, colors }: AppTheme): Theme {
  return { ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background: colors.background } };
}

export function RootNavigator(): ReactNode {
  const theme = useAppTheme();
  useSessionExpiryToast();
  useConflictToast();
  useDownloadFailureToast();
  useTokenRevocation();
  return (
    <NavigationContainer theme={createNavigationTheme(theme)}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {/* On iOS, a pen stroke to the right would otherwise swipe the screen away. */}
        <Stack.Screen name="Reader" component={ReaderScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="OmrSheet" component={OmrSheetScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="OmrManualClips" component={OmrManualClipsScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="OmrSetup" component={OmrSetupScreen} />
        <Stack.Screen name="OmrResult" component={OmrResultScreen} />
        <Stack.Screen name="Review" component={ReviewScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="Trash" component={TrashScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
      <ImportHost />
      <OmrExpiryHost />
    </NavigationContainer>
  );
}
