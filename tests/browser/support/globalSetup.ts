import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { buildDevServer, removeDevServer } from '../../../scripts/devServer';

const DEV_DIRECTORY = path.join(__dirname, '../../../dev');

/** Builds the server, and exports the app's dev entry unless WEB_EXPORT_DIRECTORY names an export. */
export default async function setUpBrowserTests() {
  await buildDevServer();
  if (process.env.WEB_EXPORT_DIRECTORY) return removeDevServer;

  const outputDirectory = path.join(DEV_DIRECTORY, 'dist-web', String(process.pid));
  process.env.WEB_EXPORT_DIRECTORY = outputDirectory;
  await promisify(execFile)('npm', ['run', 'export:web', '--', '--output-dir', outputDirectory], {
    // With no address set, the dev entry calls the page's origin.
    env: { ...process.env, EXPO_PUBLIC_API_URL: '' },
  });
  return () => Promise.all([removeDevServer(), rm(outputDirectory, { recursive: true })]);
}
