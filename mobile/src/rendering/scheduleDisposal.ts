export const DISPOSAL_DELAY_MS = 2000;

/**
 * Disposes of a Skia object that a canvas was displaying. The UI thread receives the replacement asynchronously, and
 * throws if it draws an object that is already disposed of.
 */
export function scheduleDisposal(skiaObject: { dispose(): void }): void {
  setTimeout(() => skiaObject.dispose(), DISPOSAL_DELAY_MS);
}
