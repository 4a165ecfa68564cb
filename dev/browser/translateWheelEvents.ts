function dispatchTrackpadEvent({ target, clientX, clientY }: WheelEvent, deltaX: number, deltaY: number): void {
  const event = new WheelEvent('wheel', { bubbles: true, clientX, clientY, deltaX, deltaY });
  // The library takes any multiple of 120 for a mouse wheel, and ignores it.
  Object.defineProperty(event, 'wheelDeltaY', { value: 1 });
  target?.dispatchEvent(event);
}

/**
 * Makes a wheel or trackpad over a reader pane act as it does on a tablet. In a browser, react-native-gesture-handler
 * ignores a mouse wheel, drops the first event of a gesture and reports the opposite direction.
 */
export function translateWheelEvents(): void {
  function handleWheel(event: WheelEvent): void {
    const isOverPane = event.target instanceof HTMLElement && event.target.matches('[role="region"] *');
    if (!event.isTrusted || !isOverPane || event.target.style.touchAction !== 'none') return;
    event.preventDefault();
    event.stopPropagation();
    dispatchTrackpadEvent(event, 0, 0);
    dispatchTrackpadEvent(event, -event.deltaX, -event.deltaY);
  }
  window.addEventListener('wheel', handleWheel, { capture: true, passive: false });
}
