export const DEVELOPMENT_API_PORT = 8000;

/** Returns EXPO_PUBLIC_API_URL when it is set, and otherwise the backend on the computer that runs the bundler. */
export function getDevelopmentApiUrl(bundlerHost = 'localhost'): string {
  const { hostname } = new URL(`http://${bundlerHost}`);
  return process.env.EXPO_PUBLIC_API_URL || `http://${hostname}:${DEVELOPMENT_API_PORT}`;
}
