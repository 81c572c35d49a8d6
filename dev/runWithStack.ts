import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { TEST_BASE_PORT } from './config';
import { runStack } from './stack/runStack';

// Runs a shell command against an empty backend. Without a command, the backend stays up.
const command = process.argv.slice(2).join(' ');
process.env.RALLYFORM_PORT ??= String(TEST_BASE_PORT);

if (command) {
  // A zone where it is morning keeps the date from changing during the run. Etc/GMT signs are inverted.
  const hoursBehindUtc = new Date().getUTCHours() - 11;
  process.env.TZ = `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

void runStack(async () => {
  if (!command) {
    console.log(`The backend is ready: RALLYFORM_PORT=${process.env.RALLYFORM_PORT}`);
    return undefined;
  }
  const [exitCode] = await once(spawn(command, { shell: true, stdio: 'inherit' }), 'exit');
  return exitCode ?? 1;
});
