import { CONTACT_TIMEOUT_MS, createInputActivity, INPUT_IDLE_DELAY_MS } from './inputActivity';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function pressPointer() {
  const inputActivity = createInputActivity();
  const onIdle = jest.fn();
  inputActivity.recordInput({ isPointerDown: true });
  void inputActivity.waitUntilIdle().then(onIdle);
  return { inputActivity, onIdle };
}

test('keeps waiting while the pen rests in the middle of a stroke', async () => {
  const { onIdle } = pressPointer();
  await jest.advanceTimersByTimeAsync(3 * INPUT_IDLE_DELAY_MS);
  expect(onIdle).not.toHaveBeenCalled();
});

test('resolves one idle delay after the pen lifts', async () => {
  const { inputActivity, onIdle } = pressPointer();
  inputActivity.recordInput({ isPointerDown: false });
  await jest.advanceTimersByTimeAsync(INPUT_IDLE_DELAY_MS);
  expect(onIdle).toHaveBeenCalled();
});

test('resolves after the timeout when no lift is reported', async () => {
  const { onIdle } = pressPointer();
  await jest.advanceTimersByTimeAsync(CONTACT_TIMEOUT_MS);
  expect(onIdle).toHaveBeenCalled();
});
