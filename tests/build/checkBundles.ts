/** Runs after `expo export`: fails if a release bundle holds development code, and prints its size. */
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';

import { PROJECT_ID } from '../../dev/emulators';
import testAccounts from '../../dev/testAccounts.json';

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

function readExportedJson<T>(path: string) {
  return JSON.parse(readFileSync(`dist/${path}`, 'utf8')) as T;
}

for (const [platform, { bundle, assets }] of Object.entries(
  readExportedJson<ExportMetadata>('metadata.json').fileMetadata,
)) {
  const { sources } = readExportedJson<{ sources: string[] }>(`${bundle}.map`);
  assert.ok(
    sources.includes('/src/App.tsx'),
    `The source map lacks /src/App.tsx: platform=${platform}`,
  );
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|tests|benchmarks|functions)\//.test(source)),
    [],
  );

  const bytecode = readFileSync(`dist/${bundle}`);
  const developmentTexts = [
    PROJECT_ID,
    ...testAccounts.flatMap(({ email, password }) => [email, password]),
  ];
  assert.deepEqual(
    developmentTexts.filter((text) => bytecode.includes(text)),
    [],
  );

  const assetPaths = [...new Set(assets.map((asset) => asset.path))];
  const sizeBytes = assetPaths.reduce(
    (sum, path) => sum + statSync(`dist/${path}`).size,
    bytecode.length,
  );
  console.log(
    `${platform}: ${(sizeBytes / 1e6).toFixed(2)} MB of bytecode and assets, nothing from dev/`,
  );
}
