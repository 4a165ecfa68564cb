import { buildPage } from '../../test/fixtures';
import { createTestServices } from '../../test/testServices';
import { insertStagedPages } from '../db/repositories/stagedPageRepository';
import type { AppPlatform } from '../platform/appPlatform';
import { RESTORE_DIRECTORY } from '../services/backup/downloadEntries';
import { createServices } from '../services/createServices';
import { storeBytes, STORED_FILES_DIRECTORY } from '../services/storedFiles';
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

test('a launch without backup deletes the files of an interrupted restore', async () => {
  const services = await createTestServices();
  const filePath = await storeBytes(services, Uint8Array.of(1), 'pdf');
  await insertStagedPages(services.database, [{ ...buildPage('book', 0), filePath }]);
  await services.fileStorage.writeBytes(`${RESTORE_DIRECTORY}/book.part`, Uint8Array.of(2));
  jest.mocked(createServices).mockResolvedValueOnce(services);

  await loadAppRuntime(createPlatform());

  expect(await services.fileStorage.listFiles(STORED_FILES_DIRECTORY)).toEqual([]);
  expect(await services.fileStorage.listFiles(RESTORE_DIRECTORY)).toEqual([]);
});

test('passes a changed appearance to the platform', async () => {
  const { platform, settingsStore } = await loadAppRuntime(createPlatform());
  settingsStore.setState({ appearance: 'dark' });
  expect(platform.applyAppearance).toHaveBeenLastCalledWith('dark');
});
