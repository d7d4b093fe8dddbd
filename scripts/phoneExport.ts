import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const EXPORT_DIRECTORY = 'dist';

export type Platform = 'android' | 'ios';

type PhoneExport = {
  bytecode: Buffer;
  modules: { path: string; sourceLength: number }[];
  assets: { extension: string; sizeBytes: number }[];
};

type Metadata = {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string; ext: string }[] }>;
};
type SourceMap = { sources: string[]; sourcesContent: (string | null)[] };

function readExportFile(path: string): Buffer {
  return readFileSync(join(EXPORT_DIRECTORY, path));
}

/** Reads what `expo export --source-maps` wrote for `platform`. */
export function readPhoneExport(platform: Platform): PhoneExport {
  const metadata: Metadata = JSON.parse(readExportFile('metadata.json').toString());
  const { bundle, assets } = metadata.fileMetadata[platform];
  const sourceMap: SourceMap = JSON.parse(readExportFile(`${bundle}.map`).toString());
  return {
    bytecode: readExportFile(bundle),
    modules: sourceMap.sources.map((path, index) => ({
      path,
      sourceLength: sourceMap.sourcesContent[index]?.length ?? 0,
    })),
    assets: assets.map(({ path, ext }) => ({
      extension: ext,
      sizeBytes: readExportFile(path).length,
    })),
  };
}

/** Returns the npm package of a module, or its top-level directory in this project. */
export function getPackageName(modulePath: string): string {
  const match = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(modulePath);
  return match?.[1] ?? `./${modulePath.split('/').find(Boolean)}`;
}
