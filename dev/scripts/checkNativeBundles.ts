import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { runScript } from './childProcesses';
import { exportExpoProject } from './expoCli';
import { APP_DIRECTORY, LOCAL_DIRECTORY } from './paths';

const OUTPUT_DIRECTORY = path.join(LOCAL_DIRECTORY, 'native');
const MAX_BUNDLE_MB = 7;
const MAX_TOTAL_MB = 32;
const MAP_ASSET_EXTENSIONS = ['html', 'pmtiles'];

// React Native ships no Hermes compiler for Linux on Arm, where the bundles stay JavaScript.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

interface PlatformExport {
  bundle: string;
  assets: { path: string; ext: string }[];
}

function readOutputJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function measureMegabytes(relativePaths: string[]): number {
  const sizes = relativePaths.map((file) => statSync(path.join(OUTPUT_DIRECTORY, file)).size);
  return sizes.reduce((total, size) => total + size, 0) / 1e6;
}

function checkModules(platform: string, { bundle }: PlatformExport): void {
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  assert(sources.includes('/app/index.ts'), `The ${platform} source map lacks /app/index.ts`);

  const devModules = sources.filter((source) => source.startsWith('/dev/'));
  assert(devModules.length === 0, `The ${platform} bundle holds ${devModules.join(', ')}`);
}

function checkMapAssets(platform: string, { assets }: PlatformExport): void {
  for (const extension of MAP_ASSET_EXTENSIONS) {
    const hasAsset = assets.some((asset) => asset.ext === extension);
    assert(hasAsset, `The ${platform} export lacks the map's .${extension} asset`);
  }
}

function checkSizes(platform: string, { bundle, assets }: PlatformExport): void {
  const bundleMb = measureMegabytes([bundle]);
  const totalMb = measureMegabytes([bundle, ...new Set(assets.map((asset) => asset.path))]);
  console.log(`${platform}: ${bundleMb.toFixed(2)} MB, ${totalMb.toFixed(2)} MB with assets`);

  assert(bundleMb < MAX_BUNDLE_MB, `The ${platform} bundle exceeds ${MAX_BUNDLE_MB} MB`);
  assert(totalMb < MAX_TOTAL_MB, `The ${platform} export exceeds ${MAX_TOTAL_MB} MB`);
}

runScript(async () => {
  await exportExpoProject(APP_DIRECTORY, 'https://api.example.org', [
    '--platform=ios',
    '--platform=android',
    `--output-dir=${OUTPUT_DIRECTORY}`,
    '--source-maps',
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ]);

  const { fileMetadata } = readOutputJson<{ fileMetadata: Record<string, PlatformExport> }>(
    'metadata.json',
  );
  for (const [platform, platformExport] of Object.entries(fileMetadata)) {
    checkModules(platform, platformExport);
    checkMapAssets(platform, platformExport);
    checkSizes(platform, platformExport);
  }
});
