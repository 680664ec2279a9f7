import { buildSync, type BuildOptions } from 'esbuild';
import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = path.join(__dirname, '../assets/map/map-page.html');

function bundleFile(entryPoint: string, options: BuildOptions = {}): string {
  const { outputFiles } = buildSync({
    ...options,
    absWorkingDir: __dirname,
    entryPoints: [entryPoint],
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['safari16', 'chrome100'],
    write: false,
  });
  return outputFiles.map((outputFile) => outputFile.text).join('');
}

const workerSource = bundleFile('maplibre-gl/dist/maplibre-gl-worker.mjs');
const script = bundleFile('./main.ts', {
  define: { MAPLIBRE_WORKER_SOURCE: JSON.stringify(workerSource) },
});
const styles = bundleFile('./page.css', { loader: { '.woff2': 'dataurl' } });

// Allows this one script and its worker, and no network request.
const contentSecurityPolicy = [
  "default-src 'none'",
  `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}'`,
  "style-src 'unsafe-inline'",
  'worker-src blob:',
  'font-src data:',
].join('; ');

writeFileSync(
  OUTPUT_PATH,
  `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${contentSecurityPolicy}">
<meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no, viewport-fit=cover">
<title>Clearfathom</title>
<style>${styles}</style>
</head>
<body><div id="map"></div><script>${script}</script></body>
</html>
`,
);
