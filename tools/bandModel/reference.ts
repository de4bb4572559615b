import { access, constants } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { writeReferenceCsv } from './referenceCsv';
import { positiveIntegerSchema, runCsvCommand } from './runCsvCommand';
import { DEFAULT_ITSHFBC_DIRECTORY, runVoacap } from './runVoacap';
import { sampleCircuits } from './sampleCircuits';

void runCsvCommand(
  'npm run band-model:reference -- <CSV path> [--circuits 30000] [--seed 1] [--itshfbc <directory>]',
  {
    circuits: positiveIntegerSchema.default(30_000),
    seed: positiveIntegerSchema.default(1),
    itshfbc: z.string().default(DEFAULT_ITSHFBC_DIRECTORY),
  },
  async (csvPath, { circuits: circuitCount, seed, itshfbc: itshfbcDirectory }) => {
    await access(path.dirname(csvPath), constants.W_OK);
    console.log(`Running voacapl for ${circuitCount} circuits`);
    await writeReferenceCsv(csvPath, runVoacap(sampleCircuits(circuitCount, seed), itshfbcDirectory));
    console.log(`Wrote ${csvPath}`);
  },
);
