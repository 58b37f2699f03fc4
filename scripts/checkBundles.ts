// Checks the contents and sizes of the bundles that `npm run build` exports.

import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { sumBy } from '@/utils/collections';
import { reportChecks, type Check } from './reportChecks';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'] as const;
const MAX_BUNDLE_MEGABYTES = 7;
const MAX_ASSET_MEGABYTES = 10;

// A source map's paths are relative to the project root and start with a slash.
const ENTRY_POINT_SOURCE = '/index.ts';
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|test)\/|\/node_modules\/(sql\.js|react-native-web)\//;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<
    Platform,
    { bundle: string; assets: { path: string }[] }
  >;
}

function readOutputJson<Content>(filePath: string): Content {
  return JSON.parse(
    readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8')
  );
}

function checkSize(
  subject: string,
  filePaths: string[],
  maxMegabytes: number
): Check {
  const byteCount = sumBy(
    filePaths,
    filePath => statSync(path.join(OUTPUT_DIRECTORY, filePath)).size
  );
  const megabytes = byteCount / 1e6;
  return {
    description: `${subject}: ${megabytes.toFixed(2)} MB (limit ${maxMegabytes} MB)`,
    hasPassed: megabytes <= maxMegabytes,
  };
}

function checkPlatform(platform: Platform): Check[] {
  const { fileMetadata } = readOutputJson<ExportMetadata>('metadata.json');
  const { bundle, assets } = fileMetadata[platform];
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  const assetPaths = assets.map(asset => asset.path);
  const developmentSources = sources.filter(source =>
    DEVELOPMENT_SOURCE_PATTERN.test(source)
  );

  return [
    // Fails if the path format changes, which would disable the next check.
    {
      description: `${platform}: the source map lists ${ENTRY_POINT_SOURCE}`,
      hasPassed: sources.includes(ENTRY_POINT_SOURCE),
    },
    {
      description: `${platform}: development sources: ${developmentSources.join(', ') || 'none'}`,
      hasPassed: developmentSources.length === 0,
    },
    checkSize(`${platform}: bytecode`, [bundle], MAX_BUNDLE_MEGABYTES),
    checkSize(`${platform}: assets`, assetPaths, MAX_ASSET_MEGABYTES),
  ];
}

reportChecks(PLATFORMS.flatMap(checkPlatform));
