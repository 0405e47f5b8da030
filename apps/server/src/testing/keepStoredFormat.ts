// Run at each release that adds a migration: npm run keep-format -w apps/server
import { KEPT_FORMATS, writeStoredFormat } from './storedFormats';

await writeStoredFormat(KEPT_FORMATS);
console.log(`Wrote a fixture to ${KEPT_FORMATS}`);
