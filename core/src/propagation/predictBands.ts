import type { Circuit, HourPrediction } from './circuit';
import { evaluateModel } from './evaluateModel';
import { BAND_MODEL_LAYERS } from './generated/bandModelLayers';
import { decodeLayer, type Layer } from './layerEncoding';

let decodedLayers: Layer[] | undefined;

/** Estimates VOACAP's monthly medians for `circuit`, indexed by UTC hour. */
export function predictBands(circuit: Circuit): HourPrediction[] {
  decodedLayers ??= BAND_MODEL_LAYERS.map(decodeLayer);
  return evaluateModel(decodedLayers, circuit);
}
