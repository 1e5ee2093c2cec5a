/** Exports the Android and iOS bundles, and fails if one is too large or holds dev or test code. */
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = '.expo/bundles';
const PLATFORMS = ['android', 'ios'] as const;
const MAX_BUNDLE_BYTES = 6_000_000;
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test|e2e|scripts)\/|\/__tests__\//;

// React Native ships the Hermes compiler for Linux on x86 only.
const hasBytecodeCompiler = process.platform !== 'linux' || process.arch === 'x64';

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function exportBundles(): void {
  const bytecodeOption = hasBytecodeCompiler ? '' : '--no-bytecode';
  execSync(
    `expo export --platform android --platform ios --source-maps --output-dir ${OUTPUT_DIRECTORY} ${bytecodeOption}`,
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}

function findBundleProblems(platform: (typeof PLATFORMS)[number]): string[] {
  const { fileMetadata } = readJson<{ fileMetadata: Record<typeof platform, { bundle: string }> }>(
    path.join(OUTPUT_DIRECTORY, 'metadata.json'),
  );
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  const byteCount = statSync(bundlePath).size;
  console.log(
    `${platform} bundle: ${(byteCount / 1e6).toFixed(2)} MB (target: at most ${MAX_BUNDLE_BYTES / 1e6} MB)`,
  );

  const problems = sources
    .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
    .map((source) => `${platform} bundle includes ${source}`);
  if (hasBytecodeCompiler && byteCount > MAX_BUNDLE_BYTES) {
    problems.push(`${platform} bundle has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  }
  return problems;
}

exportBundles();
const problems = PLATFORMS.flatMap(findBundleProblems);
problems.forEach((problem) => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
