// Builds pdf-worker/ into one HTML file that needs no network and no other file.
import { buildSync } from 'esbuild';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { deflateSync } from 'node:zlib';

const OUTPUT_PATH = 'assets/generated/pdfWorker.html';

const PDFJS_DIRECTORY = dirname(require.resolve('pdfjs-dist/package.json'));

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' 'wasm-unsafe-eval'",
  "style-src 'unsafe-inline'",
  'worker-src blob:',
  'font-src data:',
  'img-src data: blob:',
].join('; ');

function bundleScript(entryPoint: string, define?: Record<string, string>): string {
  const { outputFiles } = buildSync({
    entryPoints: [entryPoint],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    target: ['safari16.6', 'chrome110'],
    define,
    // pdf.js reads `import.meta` only under Node.
    logOverride: { 'empty-import-meta': 'silent' },
  });
  // esbuild escapes "</script". Inside a script element, "<!--" also changes how the HTML is parsed.
  return outputFiles.map((file) => file.text.replaceAll('<!--', '\\x3C!--')).join('');
}

function listPdfjsFiles(directory: string, namePattern: RegExp): string[] {
  const fileNames = readdirSync(join(PDFJS_DIRECTORY, directory)).filter((name) => namePattern.test(name));
  return fileNames.map((name) => join(PDFJS_DIRECTORY, directory, name));
}

function embedFile(path: string, bytes: Buffer): string {
  return `<script type="application/octet-stream" id="${basename(path)}">${bytes.toString('base64')}</script>`;
}

const pdfjsPaths = [
  // Without CMaps, Korean text in fonts that a file does not embed disappears.
  ...listPdfjsFiles('cmaps', /\.bcmap$/),
  ...listPdfjsFiles('standard_fonts', /\.(pfb|ttf)$/),
  ...listPdfjsFiles('wasm', /^(jbig2|openjpeg)\.wasm$/),
];

// Not WOFF, whose whole glyph table fontkit decompresses for each glyph, nor WOFF2, whose subsets have no glyphs.
const fontPaths = [
  require.resolve('pretendard/dist/public/static/alternative/Pretendard-Regular.ttf'),
  require.resolve('pretendard/dist/public/static/alternative/Pretendard-SemiBold.ttf'),
];

const script = bundleScript('pdf-worker/main.ts', {
  PARSER_THREAD_SOURCE: JSON.stringify(bundleScript('pdf-worker/parserThread.ts')),
});

const html = `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
</head>
<body>
${pdfjsPaths.map((path) => embedFile(path, readFileSync(path))).join('\n')}
${fontPaths.map((path) => embedFile(path, deflateSync(readFileSync(path)))).join('\n')}
<script>${script}</script>
</body>
</html>
`;

mkdirSync(dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, html);
