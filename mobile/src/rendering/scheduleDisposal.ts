export const DISPOSAL_DELAY_MS = 2000;

/**
 * Disposes of Skia objects that a canvas was displaying. The UI thread receives the replacement asynchronously, and
 * throws if it draws an object that is already disposed of.
 */
export function scheduleDisposal(...skiaObjects: { dispose(): void }[]): void {
  setTimeout(() => skiaObjects.forEach((skiaObject) => skiaObject.dispose()), DISPOSAL_DELAY_MS);
}
