// pdf.js uses these without polyfilling them, and iOS 16.6 lacks them. Both the page and its thread import this file.

function defineMissingMethod(target: object, name: string, method: (...parameters: never[]) => unknown): void {
  if (!(name in target)) Object.defineProperty(target, name, { value: method, writable: true, configurable: true });
}

defineMissingMethod(Promise, 'withResolvers', () => {
  const resolvers = {};
  const promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }));
  return { promise, ...resolvers };
});

defineMissingMethod(ArrayBuffer.prototype, 'transferToFixedLength', function (this: ArrayBuffer, byteLength: number) {
  const bytes = new Uint8Array(byteLength);
  bytes.set(new Uint8Array(this).subarray(0, byteLength));
  return bytes.buffer;
});

for (const prototype of [Blob.prototype, Response.prototype]) {
  defineMissingMethod(prototype, 'bytes', async function (this: Blob | Response) {
    return new Uint8Array(await this.arrayBuffer());
  });
}
