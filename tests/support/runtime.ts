import { createRuntime, type Runtime } from '../../app/runtime';
import { createMemoryServer, type MemoryServer } from '../../dev/memory-server';
import { createDevServices, type DevServices } from '../../dev/services';

export interface RuntimeOptions {
  /** Defaults to a server whose caller is an employee. */
  server?: MemoryServer;
  /** Pass those of an earlier runtime to restart the app, or new ones to reach a real server. */
  services?: DevServices;
  /** Signs in as the memory server's member. When false, the stored session is used, if any. */
  shouldSignIn?: boolean;
}

const runtimes = new Set<Runtime>();

afterEach(() => {
  runtimes.forEach((runtime) => runtime.dispose());
  runtimes.clear();
});

/** Starts a runtime on stand-ins, with no component mounted. It is disposed of after the test. */
export async function startRuntime({
  server = createMemoryServer(),
  services = createDevServices('http://memory.test', server.adapter, server.live.openSocket),
  shouldSignIn = true,
}: RuntimeOptions = {}) {
  const runtime = createRuntime(services);
  runtimes.add(runtime);
  services.location.defineLocationTask(runtime.duty);
  await runtime.ready;
  if (shouldSignIn) {
    const { member, organisation } = server.database;
    await runtime.sessionStore
      .getState()
      .signIn({ token: 'test-token', member: { ...member }, organisation: { ...organisation } });
  }
  return { runtime, services, server };
}

export type Launch = Awaited<ReturnType<typeof startRuntime>>;

/** Ends `launch` and starts another on the same storage, stand-ins and server. */
export function restartRuntime(launch: Launch) {
  launch.runtime.dispose();
  return startRuntime({ ...launch, shouldSignIn: false });
}
