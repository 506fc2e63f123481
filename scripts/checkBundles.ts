// Exports the production entry for both platforms and checks the Hermes bytecode.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['android', 'ios'];
const MAX_BYTECODE_BYTES = 9_000_000;
const TEST_LOGIN_TEXTS = ['northwind.test', 'daymark-demo'];

function checkBundle(platform: string) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  assert(fileName, `${directory} holds no bytecode`);
  const bytecode = readFileSync(path.join(directory, fileName));
  const sourceMap = readFileSync(path.join(directory, `${fileName}.map`), 'utf8');
  const { sources }: { sources: string[] } = JSON.parse(sourceMap);

  // This also confirms the form of the paths that the next assertion matches.
  assert(sources.includes('/app/services/native/index.ts'), `${platform}: no native services`);
  const devSources = sources.filter((source) => /^\/(dev|tests|scripts)\//.test(source));
  assert.deepEqual(devSources, [], `${platform}: the bundle holds development modules`);
  for (const text of TEST_LOGIN_TEXTS) {
    assert(!bytecode.includes(text), `${platform}: the bundle holds "${text}"`);
  }
  assert(
    bytecode.length <= MAX_BYTECODE_BYTES,
    `${platform}: ${bytecode.length} bytes of bytecode exceed ${MAX_BYTECODE_BYTES}`,
  );
  console.log(`${platform}: ${(bytecode.length / 1e6).toFixed(2)} MB, no development modules`);
}

try {
  const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // Without --clear, Metro's cache can hold the API address of an earlier export.
  const flags = [...platformFlags, '--clear', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  execFileSync('expo', ['export', ...flags], {
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
    stdio: 'inherit',
  });
  PLATFORMS.forEach(checkBundle);
} finally {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
}
