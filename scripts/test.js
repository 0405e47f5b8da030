import { installIfNeeded, runNpmCollectingOutput } from './lib/project.js';

const STAGES = ['lint', 'typecheck', 'test:node', 'test:screens'];

async function passes(stage) {
  const startedAt = Date.now();
  const { status, output } = await runNpmCollectingOutput(['run', '--silent', stage]);
  const seconds = Math.round((Date.now() - startedAt) / 1000);
  console.log(`${output}== ${stage} ${status === 0 ? 'passed' : 'FAILED'} in ${seconds} s`);
  return status === 0;
}

installIfNeeded();
console.log(`Running ${STAGES.join(', ')} side by side. Each reports when it ends.`);
const results = await Promise.all(STAGES.map(passes));
const failed = STAGES.filter((_, index) => !results[index]);
if (failed.length > 0) {
  console.error(`Failed: ${failed.join(', ')}`);
  process.exitCode = 1;
}
