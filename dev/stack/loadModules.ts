import { readdirSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from './environment';

/** Loads, in name order, each module of `directory` whose file name ends with `suffix`. */
export function loadModules<Module>(directory: string, suffix: string): Module[] {
  const absoluteDirectory = path.join(ROOT_DIRECTORY, directory);
  return readdirSync(absoluteDirectory)
    .filter(fileName => fileName.endsWith(suffix))
    .sort()
    .map(fileName => require(path.join(absoluteDirectory, fileName)));
}
