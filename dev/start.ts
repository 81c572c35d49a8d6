import path from 'node:path';
import { parseArgs } from 'node:util';
import { getLoopbackUrl } from './config';
import { seedDemo } from './seed/seedDemo';
import { getStackPorts } from './stack/environment';
import { runStack } from './stack/runStack';

const { values: options } = parseArgs({
  options: { history: { type: 'string' }, empty: { type: 'boolean' } },
});

void runStack(async addCleanup => {
  const { createServer } = await import('vite');
  const previewServer = await createServer({ configFile: path.join(__dirname, 'vite.config.mts') });
  addCleanup(() => previewServer.close());
  await Promise.all([previewServer.listen(), options.empty ? null : seedDemo(options.history)]);
  console.log(`Rallyform is ready: ${getLoopbackUrl(getStackPorts().preview)}`);
});
