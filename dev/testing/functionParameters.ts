import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { getStackDirectory } from '../stack/environment';

/** Gives server code that runs in this process the stack's mail, media and model parameters. */
export function loadFunctionParameters(): void {
  for (const fileName of ['.env.local', '.secret.local']) {
    const filePath = path.join(getStackDirectory(), 'functions', fileName);
    Object.assign(process.env, parseEnv(readFileSync(filePath, 'utf8')));
  }
}
