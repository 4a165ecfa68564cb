/** Longer than the usual pause between two strokes of a word. */
export const INPUT_IDLE_DELAY_MS = 600;
/** A pointer that is held still sends no events, and its pane can close before it lifts. */
export const CONTACT_TIMEOUT_MS = 5000;

/** Lets background work (thumbnails, indexing, backup) stay off the JavaScript thread while the user writes. */
export interface InputActivity {
  /** Records a pointer event of a tool. `isPointerDown` means that its gesture continues. */
  recordInput(options?: { isPointerDown: boolean }): void;
  /** Returns whether no gesture is in progress, and none has been for `INPUT_IDLE_DELAY_MS`. */
  isIdle(): boolean;
  waitUntilIdle(): Promise<void>;
}

export function createInputActivity(): InputActivity {
  let idleAt = 0;
  const isIdle = (): boolean => performance.now() >= idleAt;
  return {
    isIdle,
    recordInput(options) {
      idleAt = performance.now() + (options?.isPointerDown ? CONTACT_TIMEOUT_MS : INPUT_IDLE_DELAY_MS);
    },
    async waitUntilIdle() {
      while (!isIdle()) {
        // Lifting the pointer makes `idleAt` earlier, so one long timer would resolve late.
        await new Promise((resolve) => setTimeout(resolve, Math.min(idleAt - performance.now(), INPUT_IDLE_DELAY_MS)));
      }
    },
  };
}
