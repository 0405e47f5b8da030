// Jest keeps its own cache apart for each platform and each checkout, and on a first run all its
// workers compile the same files at the same time. Here a file is compiled once.
const fs = require('node:fs');
const { dirname } = require('node:path');

const POLL_MS = 5;
/** After this, the worker that began a file is taken to have been stopped. */
const LONGEST_WAIT_MS = 10_000;

function isBeingCompiled(marker) {
  const begunAt = fs.statSync(marker, { throwIfNoEntry: false })?.mtimeMs ?? 0;
  return Date.now() - begunAt < LONGEST_WAIT_MS;
}

const sleep = (ms) => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, ms);

exports.readOrCompile = function readOrCompile(file, compile) {
  const marker = `${file}.begun`;
  while (isBeingCompiled(marker)) sleep(POLL_MS);
  if (fs.existsSync(file)) return JSON.parse(fs.readFileSync(file, 'utf8'));
  fs.mkdirSync(dirname(file), { recursive: true });
  // Two workers may still begin at once, which only wastes a little time.
  fs.writeFileSync(marker, '');
  try {
    const result = compile();
    fs.writeFileSync(`${file}.${process.pid}`, JSON.stringify(result));
    fs.renameSync(`${file}.${process.pid}`, file);
    return result;
  } finally {
    fs.rmSync(marker, { force: true });
  }
};
