// Runs the server's dev entry with the demo organisation, and Metro. With --phone, the server
// listens on the local network and Metro serves the production entry.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';

import { buildDevServer, removeDevServer, startDevServer } from './devServer';

const isPhone = process.argv.includes('--phone');
const apiPort = process.env.API_PORT ?? '8080';

function findLanAddress(): string {
  const address =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    Object.values(networkInterfaces())
      .flat()
      .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (address) return address;
  throw new Error('No local network: connect to one, or set REACT_NATIVE_PACKAGER_HOSTNAME.');
}

/** Runs both until either exits or a signal arrives, then stops the other. */
async function runServers() {
  const host = isPhone ? findLanAddress() : '127.0.0.1';
  const server = await startDevServer(['-addr', `${host}:${apiPort}`, '-demo'], console.log);
  const metro = spawn('expo', ['start', '--dev-client', isPhone ? '--lan' : '--localhost'], {
    cwd: isPhone ? '.' : 'dev',
    env: { ...process.env, EXPO_PUBLIC_API_URL: server.url },
    stdio: 'inherit',
  });

  const stopMetro = () => metro.kill();
  process.on('SIGINT', stopMetro).on('SIGTERM', stopMetro);
  void server.exitCode.then(stopMetro);

  const [metroExitCode] = await once(metro, 'exit').finally(server.stop);
  process.exitCode = metroExitCode || (await server.exitCode) || 0;
}

console.log('Building the server…');
buildDevServer()
  .then(runServers)
  .finally(removeDevServer)
  .catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
