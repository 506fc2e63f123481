import { execFile, spawn } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

const BACKEND_DIRECTORY = path.join(__dirname, '../backend');

export interface DevServer {
  /** The API's address or, with `-template`, the name of the database. */
  url: string;
  exitCode: Promise<number | null>;
  /** Resolves when the process has exited. */
  stop(): Promise<void>;
}

function getBinaryPath(): string {
  const binaryPath = process.env.DEV_SERVER_BINARY;
  if (!binaryPath) throw new Error('DEV_SERVER_BINARY is not set: call buildDevServer first');
  return binaryPath;
}

/** Compiles the server's dev entry for this process and the test workers that it starts. */
export async function buildDevServer(): Promise<void> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'daymark-server-'));
  process.env.DEV_SERVER_BINARY = path.join(outputDirectory, 'dev.exe');
  await promisify(execFile)('go', ['build', '-ldflags=-s', '-o', getBinaryPath(), './dev'], {
    cwd: BACKEND_DIRECTORY,
  });
}

/** Deletes the output of `buildDevServer`. */
export function removeDevServer(): Promise<void> {
  return rm(path.dirname(getBinaryPath()), { recursive: true });
}

/** Starts the compiled dev entry with `flags`. Rejects with its error output if it cannot start. */
export function startDevServer(
  flags: string[],
  onOutputLine?: (line: string) => void,
): Promise<DevServer> {
  const child = spawn(getBinaryPath(), flags, { stdio: ['ignore', 'pipe', 'pipe'] });
  const exitCode = new Promise<number | null>((resolve) => child.on('close', resolve));
  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += chunk));

  async function stop() {
    child.kill();
    await exitCode;
  }

  return new Promise((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      onOutputLine?.(line);
      const url = /^Daymark (?:API|template): (\S+)/.exec(line)?.[1];
      if (!url) return;
      child.stderr.pipe(process.stderr);
      resolve({ url, exitCode, stop });
    });
    child.on('error', reject);
    child.on('close', () => reject(new Error(errorOutput.trim())));
  });
}

/** Starts the compiled dev entry on a free port, with a database that it drops on exit. */
export function startScratchServer(flags: string[] = []): Promise<DevServer> {
  return startDevServer(['-addr', '127.0.0.1:0', '-scratch', ...flags]);
}
