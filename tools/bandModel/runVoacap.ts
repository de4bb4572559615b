import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { homedir, tmpdir } from 'node:os';
import path from 'node:path';
import type { Circuit } from '@callsign-lookup/core';
import which from 'which';
import type { ReferenceCircuit } from './referenceCsv';
import { formatVoacapInput, parseVoacapOutput } from './voacapFormat';

/** Where voacapl's `makeitshfbc` puts the coefficient and antenna files. */
export const DEFAULT_ITSHFBC_DIRECTORY = path.join(homedir(), 'itshfbc');

const INPUT_FILE_NAME = 'circuit.dat';
const OUTPUT_FILE_NAME = 'circuit.out';

export function isVoacapInstalled(): boolean {
  return which.sync('voacapl', { nothrow: true }) !== null;
}

function predictCircuit(circuit: Circuit, itshfbcDirectory: string, runDirectory: string): ReferenceCircuit {
  const outputPath = path.join(runDirectory, OUTPUT_FILE_NAME);
  writeFileSync(path.join(runDirectory, INPUT_FILE_NAME), formatVoacapInput(circuit));
  // voacapl can fail with exit code 0, which must not leave the previous circuit's output in place.
  writeFileSync(outputPath, '');
  const { stdout, stderr } = spawnSync(
    'voacapl',
    ['-s', `--run-dir=${runDirectory}`, itshfbcDirectory, INPUT_FILE_NAME, OUTPUT_FILE_NAME],
    { encoding: 'utf8' },
  );
  try {
    return { circuit, hours: parseVoacapOutput(readFileSync(outputPath, 'latin1')) };
  } catch (cause) {
    const reason = `${stdout}${stderr}`.trim() || (cause as Error).message;
    throw new Error(`voacapl failed for circuit ${JSON.stringify(circuit)}:\n${reason}`, { cause });
  }
}

/** Runs the `voacapl` on PATH once for each circuit. */
export function runVoacap(
  circuits: Circuit[],
  itshfbcDirectory = DEFAULT_ITSHFBC_DIRECTORY,
): ReferenceCircuit[] {
  if (!isVoacapInstalled()) throw new Error('voacapl is not on PATH; see docs/band-outlook.md');
  const runDirectory = mkdtempSync(path.join(tmpdir(), 'voacap-'));
  try {
    return circuits.map((circuit) => predictCircuit(circuit, itshfbcDirectory, runDirectory));
  } finally {
    rmSync(runDirectory, { recursive: true });
  }
}
