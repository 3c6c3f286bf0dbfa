// Reads the bundles that `expo export` wrote, and fails if anything from dev/ or test/ is in them.
import { readFileSync, statSync } from 'node:fs';

const readJson = (path) => JSON.parse(readFileSync(`dist/${path}`, 'utf8'));
const DEV_ONLY = /^\/?(dev|test|e2e)\/|node_modules\/(sql\.js|idb-keyval|react-native-web)\//;

for (const platform of ['ios', 'android']) {
  const { bundle, assets } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  if (!sources.includes('/phone-services.ts')) {
    throw new Error(`The ${platform} bundle was not built from the release entry`);
  }
  const leaked = sources.filter((source) => DEV_ONLY.test(source));
  if (leaked.length > 0) throw new Error(`The ${platform} bundle holds ${leaked.join(', ')}`);

  const files = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const bytes = [...files].reduce((total, path) => total + statSync(`dist/${path}`).size, 0);
  console.log(`${platform}: nothing from dev/, ${(bytes / 1e6).toFixed(2)} MB with assets`);
}
