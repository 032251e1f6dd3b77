// Fails unless both exported bundles are Hermes bytecode built from shipped code alone.
import { readFile, stat } from 'node:fs/promises';

const EXPORT_DIRECTORY = new URL('../apps/mobile/dist/', import.meta.url);
const UNSHIPPED_SOURCE_PATTERN = /\/(dev|test|preview|demo-assets)\/|\.test\./;

interface ExportMetadata {
  fileMetadata: Record<'ios' | 'android', { bundle: string }>;
}

async function readExportJson<Content>(relativePath: string): Promise<Content> {
  return JSON.parse(await readFile(new URL(relativePath, EXPORT_DIRECTORY), 'utf8')) as Content;
}

const { fileMetadata } = await readExportJson<ExportMetadata>('metadata.json');
for (const platform of ['ios', 'android'] as const) {
  const { bundle } = fileMetadata[platform];
  if (!bundle.endsWith('.hbc'))
    throw new Error(`bundle must be Hermes bytecode, received ${bundle}`);

  const { sources } = await readExportJson<{ sources: string[] }>(`${bundle}.map`);
  const ownSources = sources.filter((source) => !source.includes('node_modules'));
  if (!ownSources.some((source) => source.includes('/src/device/'))) {
    throw new Error(`The ${platform} source map lists none of the device adapters`);
  }
  const unshippedSources = ownSources.filter((source) => UNSHIPPED_SOURCE_PATTERN.test(source));
  if (unshippedSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${unshippedSources.join(', ')}`);
  }

  const { size } = await stat(new URL(bundle, EXPORT_DIRECTORY));
  const sizeMb = (size / 1e6).toFixed(2);
  console.log(
    `${platform}: ${sizeMb} MB, ${ownSources.length} own modules, none from dev/ or test/`,
  );
}
