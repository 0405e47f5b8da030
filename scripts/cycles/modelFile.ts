import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { format, resolveConfig } from 'prettier';
import type { CycleModel } from '../../packages/domain/src/cycles/createRemInference';
import { listWeights } from './fitModel';

const MODEL_FILE = fileURLToPath(
  new URL('../../packages/domain/src/cycles/fittedModel.ts', import.meta.url),
);

/** The fit stops just short of the optimum, at a point that another processor may shift. */
const WEIGHT_TOLERANCE = 0.005;

export async function writeModel(model: CycleModel): Promise<void> {
  const source = `// Written by \`npm run cycles -- DIR --write\`. docs/cycles.md credits the data.
    import type { CycleModel } from './createRemInference';

    export const FITTED_MODEL: CycleModel = ${JSON.stringify(model)};`;
  const style = await resolveConfig(MODEL_FILE);
  await writeFile(MODEL_FILE, await format(source, { ...style, filepath: MODEL_FILE }));
}

export function isSameModel(a: CycleModel, b: CycleModel): boolean {
  const [aWeights, bWeights] = [listWeights(a), listWeights(b)];
  return (
    Object.keys(a.features).join() === Object.keys(b.features).join() &&
    aWeights.length === bWeights.length &&
    aWeights.every((weight, index) => Math.abs(weight - bWeights[index]!) < WEIGHT_TOLERANCE)
  );
}
