import { createMemoryKeyValueStorage } from '../../test/memoryStorage';
import { loadSettingsStore } from './settingsStore';

test('a changed setting survives a restart', async () => {
  const storage = createMemoryKeyValueStorage();
  (await loadSettingsStore(storage)).setState({ defaultLayout: 4 });
  expect((await loadSettingsStore(storage)).getState().defaultLayout).toBe(4);
});

test('an invalid stored value takes its default and leaves the others', async () => {
  const storage = createMemoryKeyValueStorage();
  await storage.setItem('settings', JSON.stringify({ version: 0, state: { defaultLayout: 3, language: 'ko' } }));
  expect((await loadSettingsStore(storage)).getState()).toMatchObject({ defaultLayout: 1, language: 'ko' });
});
