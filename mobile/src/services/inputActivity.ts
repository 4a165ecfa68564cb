/** Longer than the usual pause between two strokes of a word. */
export const INPUT_IDLE_DELAY_MS = 600;

/** Lets background work (thumbnails, indexing, backup) stay off the JavaScript thread while the user writes. */
export interface InputActivity {
  /** Records a pointer event of a tool. */
  recordInput(): void;
  /** Resolves when no input has been recorded for `INPUT_IDLE_DELAY_MS`. */
  waitUntilIdle(): Promise<void>;
}

export function createInputActivity(): InputActivity {
  let idleAt = 0;
  return {
    recordInput() {
      idleAt = performance.now() + INPUT_IDLE_DELAY_MS;
    },
    async waitUntilIdle() {
      while (performance.now() < idleAt) {
        await new Promise((resolve) => setTimeout(resolve, idleAt - performance.now()));
      }
    },
  };
}
