// A console warning or error fails the test. One that expects an error spies on `console` itself.
import { format } from 'node:util';

const warnings: Error[] = [];

for (const level of ['warn', 'error'] as const) {
  console[level] = (...args) =>
    void warnings.push(new Error(`console.${level}: ${format(...args)}`));
}

// Not thrown from `console`, where the app or a library could catch it.
function throwFirstWarning() {
  const [first] = warnings.splice(0);
  if (first) throw first;
}

afterEach(throwFirstWarning);
afterAll(throwFirstWarning);
