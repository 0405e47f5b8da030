import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, it } from 'vitest';

import { scratchFolder } from '../testing/scratchFolder';
import { readNightFile } from './readNightFile';

function read(content: string | Buffer) {
  const path = join(scratchFolder(), 'night.json');
  writeFileSync(path, content);
  return readNightFile(path);
}

it.each([
  '{"stages":"ald-","movement":[9,null,0,0],"psg":"W23W"}',
  '\uFEFF{\r\n"stages": " AL\\nＤ- ",\r\n"movement": [9, 0, 0, 0]\r\n}\r\n',
])('reads %j', (content) => {
  expect(read(content)).toMatchObject({ stages: 'ald-', movement: [9, 0, 0, 0], simulated: false });
});

it('sends no movement as zeros', () => {
  expect(read('{"stages":"al","movement":null}').movement).toEqual([0, 0]);
});

it.each([
  ['', 'is not JSON'],
  ['stage,movement\na,3\n', 'is not JSON'],
  [Buffer.from('\uFEFF{"stages":"a"}', 'utf16le'), 'is not JSON in UTF-8'],
  ['[]', 'must hold one JSON object'],
  ['{}', 'stages must be a string'],
  ['{"stages":""}', 'stages is empty'],
  ['{"stages":"alR"}', 'stages has "r" at epoch 3'],
  [`{"stages":"${'l'.repeat(2881)}"}`, 'longer than 24 hours'],
  ['{"stages":"al","movement":[1]}', 'has 2 stages but 1 movement values'],
  ['{"stages":"al","movement":[1,101]}', 'movement[1] must be a whole number from 0 to 100'],
  ['{"stages":"al","epochSeconds":60}', 'epochSeconds must be 30'],
  ['{"stages":"al","inBedAt":"2027-01-10 23:00"}', 'inBedAt must be like'],
  [' '.repeat(1_000_001), 'is over 1 MB'],
])('names the fault of bad file %# in one line', (content, fault) => {
  expect(() => read(content)).toThrow(fault);
  expect(() => read(content)).toThrow(/^[^\n]*night\.json: [^\n]*$/);
});

it('names a missing file and a folder', () => {
  const folder = scratchFolder();
  expect(() => readNightFile(join(folder, 'none.json'))).toThrow('there is no such file');
  expect(() => readNightFile(folder)).toThrow('is not a file');
});
