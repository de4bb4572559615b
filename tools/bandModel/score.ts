import { predictBands } from '@callsign-lookup/core';
import { readReferenceCsv } from './referenceCsv';
import { runCsvCommand } from './runCsvCommand';
import { formatScore, scoreModel } from './scoreModel';

void runCsvCommand('npm run band-model:score -- <CSV path>', {}, async (csvPath) => {
  const references = await readReferenceCsv(csvPath);
  console.log(`The bundled model against VOACAP, on ${references.length} circuits`);
  console.log(formatScore(scoreModel(predictBands, references)));
});
