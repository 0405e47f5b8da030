import { parseArgs } from 'node:util';
import { ringsNow } from '@smart-mattress/domain';
import { readNights } from '../referenceNights/readNights';
import { printReport } from './report';
import { listMissedTargets } from './targets';

const USAGE = `Usage: npm run wake -- DIR [--check]
  Prints when the wake window rings on the nights in DIR.
  --check  print no tables, and fail if the rule misses a target`;

try {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { check: { type: 'boolean' } },
  });
  if (positionals.length !== 1) throw new Error(USAGE);

  const nights = readNights(positionals[0]!);
  const missed = listMissedTargets(nights, ringsNow).join('\n');
  if (values.check && missed) throw new Error(missed);
  console.log(missed || 'The wake window meets its targets.');
  if (!values.check) printReport(nights);
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
