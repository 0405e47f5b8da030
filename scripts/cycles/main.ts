import { parseArgs } from 'node:util';
import { FITTED_MODEL } from '../../packages/domain/src/cycles/fittedModel';
import { listPeople } from '../referenceNights/people';
import { readNights } from '../referenceNights/readNights';
import { fitModel, listTrainingExamples } from './fitModel';
import { isSameModel, writeModel } from './modelFile';
import { printReport } from './report';

const USAGE = `Usage: npm run cycles -- DIR [--check | --write]
  Fits the cycle model to the nights in DIR and prints its cross-validated accuracy.
  --check  only fit, and fail if the committed weights differ
  --write  only fit, and replace the committed weights`;

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { check: { type: 'boolean' }, write: { type: 'boolean' } },
  });
  if (positionals.length !== 1 || (values.check && values.write)) throw new Error(USAGE);

  const nights = readNights(positionals[0]!);
  const people = listPeople(nights).length;
  const examples = listTrainingExamples(nights).length;
  console.log(`${nights.length} nights of ${people} people give ${examples} training examples.`);

  const model = fitModel(nights);
  if (values.write) {
    await writeModel(model);
    console.log('Wrote the weights.');
    return;
  }
  const same = isSameModel(model, FITTED_MODEL);
  const verdict = `The committed weights ${same ? 'match' : 'differ from'} this fit.`;
  if (values.check && !same) throw new Error(verdict);
  console.log(verdict);
  if (!values.check) printReport(nights);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
