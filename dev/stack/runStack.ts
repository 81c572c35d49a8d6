import { mkdirSync, rmSync } from 'node:fs';
import type { DevServer, DevServerModule } from '../servers/loopback';
import { prepareEmulatorProject } from './emulatorProject';
import { startEmulators } from './emulators';
import { applyEmulatorEnvironment, getStackDirectory, getStackPorts } from './environment';
import { loadModules } from './loadModules';
import { checkEmulatorPrograms, checkPortsAvailable } from './prerequisites';

type Cleanup = () => Promise<unknown>;

async function startBackend(addCleanup: (cleanup: Cleanup) => void): Promise<void> {
  const ports = getStackPorts();
  checkEmulatorPrograms();
  await checkPortsAvailable(Object.values(ports));
  const stackDirectory = getStackDirectory();
  rmSync(stackDirectory, { recursive: true, force: true });
  mkdirSync(stackDirectory, { recursive: true });
  applyEmulatorEnvironment();

  const servers: DevServer[] = [];
  for (const { startServer } of loadModules<DevServerModule>('dev/servers', 'Server.ts')) {
    const server = await startServer(ports);
    servers.push(server);
    addCleanup(server.stopServer);
  }
  addCleanup(await prepareEmulatorProject(stackDirectory, ports, servers));
  const { readiness, stopEmulators } = startEmulators(stackDirectory);
  addCleanup(stopEmulators);
  await readiness;
}

/**
 * Starts the emulators and dev servers, then runs `runTask`. If the task returns an exit code,
 * everything stops. Otherwise it runs until a signal.
 */
export async function runStack(
  runTask: (addCleanup: (cleanup: Cleanup) => void) => Promise<number | void>,
): Promise<void> {
  const cleanups: Cleanup[] = [];
  let isStopping = false;
  async function stopStack(exitCode: number): Promise<void> {
    if (!isStopping) {
      isStopping = true;
      await Promise.allSettled(cleanups.map(cleanup => cleanup()));
      process.exit(exitCode);
    }
  }
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => stopStack(130));
  }

  const addCleanup = (cleanup: Cleanup): void => {
    cleanups.push(cleanup);
  };
  try {
    await startBackend(addCleanup);
    const exitCode = await runTask(addCleanup);
    if (exitCode !== undefined) {
      await stopStack(exitCode);
    }
  } catch (error) {
    if (!isStopping) {
      console.error((error as Error).message);
    }
    await stopStack(1);
  }
}
