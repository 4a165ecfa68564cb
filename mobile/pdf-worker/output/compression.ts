// These use the WebView's native zlib, which is several times faster than the JavaScript one in pdf-lib and fontkit.
// Before iOS 16.6, `CompressionStream` silently cuts its last block to 16 KB (WebKit bug 254021), which loses ink.
// `ios.deploymentTarget` in app.json excludes those versions.

function transformBytes(data: string | Uint8Array, transform: GenericTransformStream): Promise<Uint8Array> {
  return new Response(new Blob([data as BlobPart]).stream().pipeThrough(transform)).bytes();
}

/** Returns `data` in the zlib format, which is that of PDF's FlateDecode filter. */
export function compressData(data: string | Uint8Array): Promise<Uint8Array> {
  return transformBytes(data, new CompressionStream('deflate'));
}

export function decompressData(data: Uint8Array): Promise<Uint8Array> {
  return transformBytes(data, new DecompressionStream('deflate'));
}
