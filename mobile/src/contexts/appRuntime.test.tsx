import { createTestServices } from '../../test/testServices';
import type { AppPlatform } from '../platform/appPlatform';
import { createServices } from '../services/createServices';
import { loadAppRuntime } from './appRuntime';

jest.mock('../services/createServices', () => ({ createServices: jest.fn() }));
jest.mock('expo-font', () => ({ loadAsync: jest.fn() }));

function createPlatform() {
  const platform: Partial<AppPlatform> = { applyAppearance: jest.fn() };
  return platform as AppPlatform;
}

beforeEach(() => jest.mocked(createServices).mockImplementation(() => createTestServices()));

test('a second mount during the launch receives the same runtime', async () => {
  const platform = createPlatform();
  const [firstRuntime, secondRuntime] = await Promise.all([loadAppRuntime(platform), loadAppRuntime(platform)]);
  expect(firstRuntime === secondRuntime).toBe(true);
});

test('a failed launch can be retried', async () => {
  const platform = createPlatform();
  jest.mocked(createServices).mockRejectedValueOnce(new Error('database or disk is full'));
  await expect(loadAppRuntime(platform)).rejects.toThrow('disk is full');
  await expect(loadAppRuntime(platform)).resolves.toHaveProperty('services');
});

test('passes a changed appearance to the platform', async () => {
  const { platform, settingsStore } = await loadAppRuntime(createPlatform());
  settingsStore.setState({ appearance: 'dark' });
  expect(platform.applyAppearance).toHaveBeenLastCalledWith('dark');
});
