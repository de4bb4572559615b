import type { Circuit, HourPrediction } from './circuit';
import type { Layer } from './layerEncoding';
import { computeModelInputs } from './modelInputs';
import { decodeModelOutputs } from './modelOutputs';

/**
 * Returns `initial` plus each of `rows` times its factor. Eight rows share one pass, because an interpreter
 * spends as much time on the loop and on updating `sums` as on the products.
 */
function addWeightedRows(initial: Float64Array, rows: Float64Array[], factors: number[]): Float64Array {
  const sums = initial.slice();
  const sumCount = sums.length;
  for (let offset = 0; offset < rows.length; offset += 8) {
    // A factor of 0 fills the last pass.
    const row0 = rows[offset]!;
    const factor0 = factors[offset]!;
    const row1 = rows[offset + 1] ?? row0;
    const factor1 = factors[offset + 1] ?? 0;
    const row2 = rows[offset + 2] ?? row0;
    const factor2 = factors[offset + 2] ?? 0;
    const row3 = rows[offset + 3] ?? row0;
    const factor3 = factors[offset + 3] ?? 0;
    const row4 = rows[offset + 4] ?? row0;
    const factor4 = factors[offset + 4] ?? 0;
    const row5 = rows[offset + 5] ?? row0;
    const factor5 = factors[offset + 5] ?? 0;
    const row6 = rows[offset + 6] ?? row0;
    const factor6 = factors[offset + 6] ?? 0;
    const row7 = rows[offset + 7] ?? row0;
    const factor7 = factors[offset + 7] ?? 0;
    for (let index = 0; index < sumCount; index++) {
      sums[index]! +=
        factor0 * row0[index]! +
        factor1 * row1[index]! +
        factor2 * row2[index]! +
        factor3 * row3[index]! +
        factor4 * row4[index]! +
        factor5 * row5[index]! +
        factor6 * row6[index]! +
        factor7 * row7[index]!;
    }
  }
  return sums;
}

/** Applies ReLU to `inputs`, then the layer. Most inputs are negative, and their weights are never read. */
function applyRectifiedLayer(inputs: Float64Array, { weightRows, biases }: Layer): Float64Array {
  const activeRows: Float64Array[] = [];
  const activations: number[] = [];
  for (let index = 0; index < weightRows.length; index++) {
    const input = inputs[index]!;
    if (input > 0) {
      activeRows.push(weightRows[index]!);
      activations.push(input);
    }
  }
  return addWeightedRows(biases, activeRows, activations);
}

/** Evaluates a multilayer perceptron for each hour. The inputs that all hours share are summed once. */
export function evaluateModel(layers: Layer[], circuit: Circuit): HourPrediction[] {
  const { circuitInputs, inputsByHour } = computeModelInputs(circuit);
  const { weightRows, biases } = layers[0]!;
  const laterLayers = layers.slice(1);
  const circuitSums = addWeightedRows(biases, weightRows.slice(0, circuitInputs.length), circuitInputs);
  const hourRows = weightRows.slice(circuitInputs.length);
  return inputsByHour.map((hourInputs, hourUtc) => {
    const firstSums = addWeightedRows(circuitSums, hourRows, hourInputs);
    return decodeModelOutputs(laterLayers.reduce(applyRectifiedLayer, firstSums), hourUtc);
  });
}
