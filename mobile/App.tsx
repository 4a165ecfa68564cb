import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary, type FallbackProps, useErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './src/components/ToastHost';
import { type AppRuntime, loadAppRuntime } from './src/contexts/appRuntime';
import { FeatureProviders } from './src/contexts/FeatureProviders';
import { PresentationProvider } from './src/contexts/PresentationProvider';
import { RuntimeProvider } from './src/contexts/RuntimeProvider';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { AppPlatform } from './src/platform/appPlatform';
import { FailureScreen } from './src/screens/failure/FailureScreen';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  platform: AppPlatform;
}

function RenderFailure({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  return <FailureScreen error={error} onRetry={resetErrorBoundary} />;
}

function LaunchFailure(props: FallbackProps): ReactNode {
  return (
    <PresentationProvider appearance="system" language="system">
      <RenderFailure {...props} />
    </PresentationProvider>
  );
}

function AppContent({ platform }: AppProps): ReactNode {
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    void loadAppRuntime(platform).then(setRuntime, showBoundary).finally(SplashScreen.hide);
  }, [platform, showBoundary]);

  if (runtime === null) return null;
  return (
    <RuntimeProvider runtime={runtime}>
      <FeatureProviders>
        {/* Below the providers, so that unsaved ink and running transfers survive a rendering error. */}
        <ErrorBoundary FallbackComponent={RenderFailure}>
          <RootNavigator />
        </ErrorBoundary>
      </FeatureProviders>
      <ToastHost />
    </RuntimeProvider>
  );
}

export function App({ platform }: AppProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <platform.pdfWorkerHost.HostView />
      <SafeAreaProvider>
        <KeyboardProvider>
          <ErrorBoundary FallbackComponent={LaunchFailure}>
            <AppContent platform={platform} />
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
