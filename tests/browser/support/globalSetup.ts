import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { buildDevServer, removeDevServer } from '../../../scripts/devServer';
import { createDemoTemplate } from './appPage';
import { assertEveryRouteReached, startRouteLog } from './routeCoverage';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../dev/dist-web', String(process.pid));

/** Exports the app's dev entry, unless WEB_EXPORT_DIRECTORY names an export. */
async function exportApp() {
  if (process.env.WEB_EXPORT_DIRECTORY) return;
  process.env.WEB_EXPORT_DIRECTORY = OUTPUT_DIRECTORY;
  const flags = ['--no-minify', '--output-dir', OUTPUT_DIRECTORY];
  await promisify(execFile)('npm', ['run', 'export:web', '--', ...flags], {
    // With no address set, the dev entry calls the page's origin.
    env: { ...process.env, EXPO_PUBLIC_API_URL: '' },
  });
}

/** Prepares the app, the server and the demo data, and returns the teardown. */
export default async function setUpBrowserTests() {
  await Promise.all([exportApp(), buildDevServer()]);
  await startRouteLog();
  const template = await createDemoTemplate();
  return async () => {
    await template.stop();
    await Promise.all([removeDevServer(), rm(OUTPUT_DIRECTORY, { recursive: true, force: true })]);
    await assertEveryRouteReached();
  };
}
