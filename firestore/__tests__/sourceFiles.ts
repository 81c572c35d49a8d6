import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/stack/environment';

const SOURCE_PATTERN = /^(?!.*__tests__).*\.tsx?$/;

/** Reads the files under `directory` whose relative path matches `pattern`. */
export function readSourceFiles(directory, pattern = SOURCE_PATTERN) {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
    .filter(name => pattern.test(name))
    .map(name => path.join(ROOT_DIRECTORY, directory, name))
    .map(filePath => ({ filePath, text: readFileSync(filePath, 'utf8') }));
}
