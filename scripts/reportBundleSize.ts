import { getPackageName, readPhoneExport } from './phoneExport';

const TARGET_SIZE_BYTES = 7_000_000;
const REPORTED_PACKAGE_COUNT = 15;
const MIN_REPORTED_ASSET_BYTES = 20_000;

function formatMegabytes(sizeBytes: number): string {
  return `${(sizeBytes / 1_000_000).toFixed(2)} MB`;
}

const { bytecode, modules, assets } = readPhoneExport('android');
const assetBytes = assets.reduce((total, { sizeBytes }) => total + sizeBytes, 0);

console.log(
  `Android export: ${formatMegabytes(bytecode.length + assetBytes)}`,
  `(bytecode ${formatMegabytes(bytecode.length)}, assets ${formatMegabytes(assetBytes)};`,
  `target ${formatMegabytes(TARGET_SIZE_BYTES)})`,
);

console.log('\nLargest assets:');
for (const { extension, sizeBytes } of assets.sort((a, b) => b.sizeBytes - a.sizeBytes)) {
  if (sizeBytes >= MIN_REPORTED_ASSET_BYTES)
    console.log(`  ${formatMegabytes(sizeBytes)}  .${extension}`);
}

const sourceLengths = new Map<string, number>();
for (const { path, sourceLength } of modules) {
  const name = getPackageName(path);
  sourceLengths.set(name, (sourceLengths.get(name) ?? 0) + sourceLength);
}
const largestPackages = [...sourceLengths].sort(([, a], [, b]) => b - a);

console.log('\nLargest packages, by bundled source:');
for (const [name, sourceLength] of largestPackages.slice(0, REPORTED_PACKAGE_COUNT)) {
  console.log(`  ${formatMegabytes(sourceLength)}  ${name}`);
}
