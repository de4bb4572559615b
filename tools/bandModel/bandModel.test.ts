import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { spawnSync } from 'node:child_process';
import { computeGreatCirclePath, mapBands, predictBands } from '@callsign-lookup/core';
import { evaluateModel } from '../../core/src/propagation/evaluateModel';
import { decodeLayer } from '../../core/src/propagation/layerEncoding';
import { readReferenceCsv, writeReferenceCsv } from './referenceCsv';
import { sampleCircuits } from './sampleCircuits';
import { scoreModel } from './scoreModel';
import { formatVoacapInput, parseVoacapOutput } from './voacapFormat';

const CIRCUIT = {
  from: { lat: -3.5, lon: 151.2 },
  to: { lat: 41.71, lon: -2 },
  pathType: 'long',
  month: 12,
  smoothedSunspotNumber: 190,
};
const REFERENCES = [{ circuit: CIRCUIT, hours: [createHour(0, 10, 20), createHour(1, 20, -30)] }];

const directory = mkdtempSync(path.join(tmpdir(), 'band-model-'));
afterAll(() => rmSync(directory, { recursive: true }));

function createHour(hourUtc, mufMhz, snr) {
  return { hourUtc, mufMhz, snrByBand: mapBands(() => snr) };
}

async function writeEditedCsv(editText) {
  const csvPath = path.join(directory, 'edited.csv');
  await writeReferenceCsv(csvPath, REFERENCES);
  writeFileSync(csvPath, editText(readFileSync(csvPath, 'utf8')));
  return csvPath;
}

function runTool(name, commandArguments, env = process.env) {
  return spawnSync(process.execPath, ['--import', 'tsx', path.join(__dirname, name), ...commandArguments], {
    encoding: 'utf8',
    env,
  });
}

describe('reference CSV', () => {
  test.each(['plain.csv', 'compressed.csv.gz'])('reads back %s', async (fileName) => {
    await writeReferenceCsv(path.join(directory, fileName), REFERENCES);
    expect(await readReferenceCsv(path.join(directory, fileName))).toEqual(REFERENCES);
  });

  test("reads a spreadsheet's export", async () => {
    const csvPath = await writeEditedCsv(
      (text) => `\uFEFF${text.replaceAll(',', ';').replaceAll('\n', '\r\n')}\r\n`,
    );
    expect(await readReferenceCsv(csvPath)).toEqual(REFERENCES);
  });

  test.each([
    ['an empty field', (text) => text.replace(',20.0,', ',,'), /data row 2 .*muf_mhz/s],
    ['a missing column', (text) => text.replace('snr_10m', 'snr_6m'), /snr_10m/],
    ['no rows', (text) => text.split('\n')[0], /no data rows/],
  ])('rejects %s', async (_name, editText, expectedMessage) => {
    await expect(readReferenceCsv(await writeEditedCsv(editText))).rejects.toThrow(expectedMessage);
  });
});

describe('VOACAP files', () => {
  const output = Array.from(
    { length: 24 },
    (
      _,
      index,
    ) => `${String(index + 1).padStart(4)}.0${String(index + 5).padStart(3)}.5  3.6  5.4  7.1 10.1 14.1 18.1 21.1 24.9 28.2  0.0  0.0 FREQ
         21-1012 -140   -9    0   17   42    5  -29  -31   -    -  SNR   
       11.0 12.0 13.0 14.0 15.0 16.0 17.0 18.0 19.0 20.0   -    -  SNR LW
          1    2    3    4    5    6    7    8    9   10   -    -  SNRxx \n`,
  ).join('\n');

  test('puts the circuit in fixed columns', () => {
    expect(formatVoacapInput(CIRCUIT)).toContain(
      'MONTH      200012.00\nSUNSPOT   190.0\nCIRCUIT    3.50S   151.20E    41.71N     2.00W  L     1\n',
    );
  });

  test('reads hour 24 as hour 0, separates adjoining fields and floors the ratios', () => {
    const [{ hourUtc, mufMhz, snrByBand }] = parseVoacapOutput(output);
    expect([hourUtc, mufMhz]).toEqual([0, 28.5]);
    expect(Object.values(snrByBand)).toEqual([-30, -30, -9, 0, 17, 42, 5, -29, -30]);
  });

  test('rejects truncated output and an overflowed field', () => {
    expect(() => parseVoacapOutput(output.slice(0, 1000))).toThrow('expected 24');
    expect(() => parseVoacapOutput(output.replace('-1012', '*****'))).toThrow('no number in field 2');
  });
});

test('sampleCircuits is seeded and takes the long path only beyond 8,000 km', () => {
  const circuits = sampleCircuits(300, 1);
  expect(sampleCircuits(300, 1)).toEqual(circuits);
  expect(sampleCircuits(1, 2)[0].from).not.toEqual(circuits[0].from);
  const distancesKm = circuits
    .filter(({ pathType }) => pathType === 'long')
    .map(({ from, to }) => computeGreatCirclePath(from, to).distanceKm);
  expect(distancesKm.length).toBeGreaterThan(10);
  expect(Math.min(...distancesKm)).toBeGreaterThan(8000);
});

test('scoreModel counts false openings and the MUF error', () => {
  const score = scoreModel(() => [createHour(0, 11, 15), createHour(1, 13, 15)], REFERENCES);
  expect(score.modes[0]).toEqual({
    mode: 'FT8',
    agreement: 0.5,
    precision: 0.5,
    recall: 1,
    baselineAgreement: 0.5,
  });
  expect(score).toMatchObject({ mufRmsErrorMhz: 5, snrMeanAbsoluteErrorDb: 5 });
});

test('the training command learns its data and writes equal weights for equal seeds', async () => {
  const references = sampleCircuits(80, 1).map((circuit) => ({ circuit, hours: predictBands(circuit) }));
  const csvPath = path.join(directory, 'training.csv');
  await writeReferenceCsv(csvPath, references);
  const modules = ['first.ts', 'second.ts'].map((fileName) => {
    const outputPath = path.join(directory, fileName);
    expect(runTool('train.ts', [csvPath, '--epochs', '10', '--output', outputPath]).status).toBe(0);
    return readFileSync(outputPath, 'utf8');
  });
  expect(modules[0] === modules[1]).toBe(true);
  const layers = JSON.parse(/ = (\[.*\]);/s.exec(modules[0])[1]).map(decodeLayer);
  const [ft8Score] = scoreModel((circuit) => evaluateModel(layers, circuit), references).modes;
  expect(ft8Score.agreement).toBeGreaterThan(ft8Score.baselineAgreement + 0.15);
});

test('the reference command names a missing voacapl', () => {
  const { status, stderr } = runTool('reference.ts', [path.join(directory, 'new.csv'), '--circuits', '1'], {
    ...process.env,
    PATH: directory,
  });
  expect(status).toBe(1);
  expect(stderr).toContain('voacapl is not on PATH');
});
