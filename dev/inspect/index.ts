const KINDS = ['readiness', 'health', 'video', 'nutrition', 'message'];

interface Inspector {
  inspectFile(filePath: string): Promise<unknown>;
}

async function runInspector([kind, filePath]: string[]): Promise<void> {
  if (!KINDS.includes(kind) || !filePath) {
    throw new Error(`Usage: npm run -s inspect -- ${KINDS.join('|')} FILE`);
  }
  const inspector: Inspector = require(`./${kind}`);
  console.log(JSON.stringify(await inspector.inspectFile(filePath), null, 2));
}

runInspector(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
