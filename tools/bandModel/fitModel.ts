import { HF_BANDS } from '@callsign-lookup/core';
import '@tensorflow/tfjs-backend-wasm';
import * as tf from '@tensorflow/tfjs-core';
import { unsafeUniformIntDistribution, xoroshiro128plus, type RandomGenerator } from 'pure-rand';
import type { Layer } from '../../core/src/propagation/layerEncoding';
import { computeModelInputs } from '../../core/src/propagation/modelInputs';
import { encodeModelOutputs, SNR_FLOOR_OUTPUT } from '../../core/src/propagation/modelOutputs';
import type { ReferenceCircuit } from './referenceCsv';

const HIDDEN_LAYER_SIZES = [128, 128, 128, 96];
const BATCH_SIZE = 512;
const PEAK_LEARNING_RATE = 0.003;
const WARM_UP_FRACTION = 0.01;
/** The error above which each output's loss is linear: about a fifth of the MUF, and 5 dB of a ratio. */
const HUBER_DELTAS = [0.75, ...HF_BANDS.map(() => 0.25)];

interface Example {
  inputs: Float32Array;
  targets: Float32Array;
}

interface TrainableLayer {
  weights: tf.Variable;
  biases: tf.Variable;
}

interface FitOptions {
  seed: number;
  epochCount: number;
  onEpochEnd?: (epochNumber: number, layers: Layer[]) => void;
}

class ScheduledAdamOptimizer extends tf.AdamOptimizer {
  /** Sets the learning rate for `progress` (0 to 1): a linear warm-up, then cosine decay. */
  setProgress(progress: number): void {
    this.learningRate =
      (PEAK_LEARNING_RATE * Math.min(1, progress / WARM_UP_FRACTION) * (1 + Math.cos(Math.PI * progress))) /
      2;
  }
}

function createExamples({ circuit, hours }: ReferenceCircuit): Example[] {
  const { circuitInputs, inputsByHour } = computeModelInputs(circuit);
  return hours.map((hour) => ({
    inputs: new Float32Array(circuitInputs.concat(inputsByHour[hour.hourUtc]!)),
    targets: new Float32Array(encodeModelOutputs(hour)),
  }));
}

function shuffleExamples(examples: Example[], generator: RandomGenerator): void {
  for (let index = examples.length - 1; index > 0; index--) {
    const otherIndex = unsafeUniformIntDistribution(0, index, generator);
    [examples[index], examples[otherIndex]] = [examples[otherIndex]!, examples[index]!];
  }
}

function stackRows(rows: Float32Array[]): tf.Tensor {
  const columnCount = rows[0]!.length;
  const values = new Float32Array(rows.length * columnCount);
  rows.forEach((row, rowIndex) => values.set(row, rowIndex * columnCount));
  return tf.tensor2d(values, [rows.length, columnCount]);
}

function createLayer(inputCount: number, outputCount: number, generator: RandomGenerator): TrainableLayer {
  const seed = unsafeUniformIntDistribution(1, 2 ** 30, generator);
  return {
    weights: tf.variable(tf.randomNormal([inputCount, outputCount], 0, inputCount ** -0.5, 'float32', seed)),
    biases: tf.variable(tf.zeros([outputCount])),
  };
}

/** The gradient of a Huber loss that accepts any ratio below the floor where the target is the floor. */
function computeLossGradient(outputs: tf.Tensor, targets: tf.Tensor): tf.Tensor {
  const errors = tf.maximum(tf.minimum(tf.sub(outputs, targets), HUBER_DELTAS), tf.neg(HUBER_DELTAS));
  const isFloored = tf.lessEqual(targets, [-Infinity, ...HF_BANDS.map(() => SNR_FLOOR_OUTPUT)]);
  return tf.div(tf.where(isFloored, tf.relu(errors), errors), BATCH_SIZE);
}

/**
 * Backpropagates with explicit transposes. `tf.variableGrads` would pass transpose flags to `matMul`,
 * for which the WebAssembly backend has no SIMD kernel and is six times slower.
 */
function computeGradients(layers: TrainableLayer[], batch: Example[]) {
  const activations = [stackRows(batch.map((example) => example.inputs))];
  for (const [index, { weights, biases }] of layers.entries()) {
    const activation = index < layers.length - 1 ? 'relu' : 'linear';
    activations.push(tf.fused.matMul({ a: activations[index]!, b: weights, bias: biases, activation }));
  }
  let gradient = computeLossGradient(activations.pop()!, stackRows(batch.map((example) => example.targets)));
  const gradients: tf.NamedTensorMap = {};
  for (let index = layers.length - 1; index >= 0; index--) {
    const { weights, biases } = layers[index]!;
    const inputs = activations[index]!;
    gradients[weights.name] = tf.matMul(tf.transpose(inputs), gradient);
    gradients[biases.name] = tf.reshape(tf.matMul(tf.ones([1, batch.length]), gradient), biases.shape);
    if (index > 0) gradient = tf.mul(tf.matMul(gradient, tf.transpose(weights)), tf.step(inputs));
  }
  return Object.entries(gradients).map(([name, tensor]) => ({ name, tensor }));
}

function readLayer({ weights, biases }: TrainableLayer): Layer {
  return {
    weightRows: (weights.arraySync() as number[][]).map((row) => Float64Array.from(row)),
    biases: Float64Array.from(biases.dataSync()),
  };
}

/** Fits a multilayer perceptron on one thread. Equal arguments give equal weights. */
export async function fitModel(
  references: ReferenceCircuit[],
  { seed, epochCount, onEpochEnd }: FitOptions,
): Promise<Layer[]> {
  await tf.setBackend('wasm');
  const generator = xoroshiro128plus(seed);
  const examples = references.flatMap(createExamples);
  const sizes = [examples[0]!.inputs.length, ...HIDDEN_LAYER_SIZES, examples[0]!.targets.length];
  const layers = sizes
    .slice(1)
    .map((outputCount, index) => createLayer(sizes[index]!, outputCount, generator));
  const optimizer = new ScheduledAdamOptimizer(PEAK_LEARNING_RATE, 0.9, 0.999, 1e-8);

  for (let epochIndex = 0; epochIndex < epochCount; epochIndex++) {
    shuffleExamples(examples, generator);
    for (let startIndex = 0; startIndex < examples.length; startIndex += BATCH_SIZE) {
      optimizer.setProgress((epochIndex + startIndex / examples.length) / epochCount);
      const batch = examples.slice(startIndex, startIndex + BATCH_SIZE);
      tf.tidy(() => optimizer.applyGradients(computeGradients(layers, batch)));
    }
    onEpochEnd?.(epochIndex + 1, layers.map(readLayer));
  }
  return layers.map(readLayer);
}
