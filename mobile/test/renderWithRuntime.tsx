import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { configure, render } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { RuntimeProvider } from '../src/contexts/RuntimeProvider';
import type { Settings } from '../src/domain/settings';
import type { AppPlatform } from '../src/platform/appPlatform';
import type { Services } from '../src/services/services';
import { createQueryClient } from '../src/stores/queryClient';
import { loadSettingsStore } from '../src/stores/settingsStore';
import { createMemoryKeyValueStorage } from './memoryStorage';
import { createTestServices } from './testServices';

// On a busy machine, a screen's first render can outlast the default of one second.
configure({ asyncUtilTimeout: 20_000 });

const Stack = createNativeStackNavigator();

interface RenderOptions {
  services?: Services;
  platform?: Partial<AppPlatform>;
  settings?: Partial<Settings>;
}

/** Renders `element` as the only screen of an app with in-memory services. */
export async function renderWithRuntime(element: ReactNode, options: RenderOptions = {}) {
  const services = options.services ?? (await createTestServices());
  const settingsStore = await loadSettingsStore(createMemoryKeyValueStorage());
  settingsStore.setState({ language: 'en', ...options.settings });
  const queryClient = createQueryClient(services);
  const { queries, mutations } = queryClient.getDefaultOptions();
  // Garbage collection timers would keep the test process alive.
  queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  const runtime = { services, settingsStore, platform: { ...options.platform } as AppPlatform, queryClient };
  render(
    <RuntimeProvider runtime={runtime}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Test">{() => element}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </RuntimeProvider>,
  );
  return runtime;
}
