/** Stays below the engines' limits on the number of arguments of one call. */
const BYTES_PER_CALL = 8192;

// Hermes has no JIT, so these leave the work to the native `btoa` and `atob`.

export function encodeBase64(bytes: Uint8Array): string {
  const segments: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += BYTES_PER_CALL) {
    segments.push(Reflect.apply(String.fromCharCode, null, bytes.subarray(offset, offset + BYTES_PER_CALL)));
  }
  return btoa(segments.join(''));
}

export function decodeBase64(base64: string): Uint8Array {
  const binaryString = atob(base64);
  const bytes = new Uint8Array(binaryString.length);
  for (let index = 0; index < bytes.length; index += 1) bytes[index] = binaryString.charCodeAt(index);
  return bytes;
}
