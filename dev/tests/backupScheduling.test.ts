import { createBackupBackend, createBackupDevice } from './support/backupDevice';

async function setUpStore() {
  const backend = createBackupBackend();
  const device = await createBackupDevice(backend);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const store = device.createStore();
  const onRunStart = jest.fn();
  store.subscribe((state, previousState) => state.isSyncing && !previousState.isSyncing && onRunStart());
  return { backend, device, onRunStart, ...store.getState() };
}

afterEach(() => jest.useRealTimers());

test('a series of edits causes one sync', async () => {
  const { scheduleSync, onRunStart } = await setUpStore();
  for (const pauseMs of [1000, 1000, 10_000]) {
    scheduleSync();
    await jest.advanceTimersByTimeAsync(pauseMs);
  }
  expect(onRunStart).toHaveBeenCalledTimes(1);
});

test('a sync that finds the server unreachable is retried', async () => {
  const { backend, syncNow, onRunStart } = await setUpStore();
  backend.setFault('offline');
  await syncNow();
  await jest.advanceTimersByTimeAsync(3000);
  expect(onRunStart).toHaveBeenCalledTimes(2);
});

test('a refused token signs the user out', async () => {
  const { backend, device, syncNow } = await setUpStore();
  backend.setFault('401');
  await syncNow();
  expect(device.sessionStore.getState().session).toBeNull();
});
