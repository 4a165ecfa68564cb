declare module 'skeleton-tracing-js' {
  const tracer: {
    /** Returns the centre lines of the set pixels, as [x, y] pairs. */
    fromBoolArray(pixels: boolean[], width: number, height: number): { polylines: [number, number][][] };
  };
  export default tracer;
}
