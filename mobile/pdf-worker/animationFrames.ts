/** pdf.js renders in animation frames, which a hidden WebView can suspend. Channel messages are never suspended. */
export function replaceAnimationFrames(): void {
  const callbacks = new Map<number, FrameRequestCallback>();
  const channel = new MessageChannel();
  let lastFrameId = 0;

  channel.port1.onmessage = ({ data: frameId }: MessageEvent<number>) => {
    const callback = callbacks.get(frameId);
    callbacks.delete(frameId);
    callback?.(performance.now());
  };
  window.requestAnimationFrame = (callback) => {
    lastFrameId += 1;
    callbacks.set(lastFrameId, callback);
    channel.port2.postMessage(lastFrameId);
    return lastFrameId;
  };
  window.cancelAnimationFrame = (frameId) => void callbacks.delete(Number(frameId));
}
