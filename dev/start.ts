import path from 'node:path';
import { parseArgs } from 'node:util';
import { CALLABLE_FUNCTION_NAME } from '../src/domain/common/callable';
import { getLoopbackUrl, PROJECT_ID } from './config';
import { readHistoryFile } from './history/historyFile';
import { getStackPorts } from './stack/environment';
import { runStack } from './stack/runStack';
import { seedDemo } from './seed/seedDemo';

async function startPreview(): Promise<void> {
  const { history, empty } = parseArgs({
    options: { history: { type: 'string' }, empty: { type: 'boolean' } },
  }).values;
  if (history) {
    if (empty) {
      throw new Error(
        '--history adds a player to the demo, so it cannot be combined with --empty.',
      );
    }
    await readHistoryFile(history);
    process.env.VITE_HISTORY_FILE_NAME = path.basename(history);
  }
  console.log('Starting the emulators and the preview. Ctrl-C stops them.');
  await runStack(async addCleanup => {
    const { createServer } = await import('vite');
    const previewServer = await createServer({
      configFile: path.join(__dirname, 'vite.config.mts'),
    });
    addCleanup(() => previewServer.close());
    await Promise.all([previewServer.listen(), empty ? null : seedDemo(history)]);
    // The emulator starts a function's process on its first request, which takes seconds.
    const functionUrl = `${getLoopbackUrl(getStackPorts().functions)}/${PROJECT_ID}/us-central1`;
    await fetch(`${functionUrl}/${CALLABLE_FUNCTION_NAME}`, { method: 'OPTIONS' });
    console.log(`Rallyform is ready: ${getLoopbackUrl(getStackPorts().preview)}`);
  });
}

startPreview().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
