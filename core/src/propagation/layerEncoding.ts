/** The bundled form of a layer: 12-bit fixed point, two ASCII digits of base 64 per parameter. */

/** A fully connected layer. `weightRows[inputIndex][outputIndex]` is one weight. */
export interface Layer {
  weightRows: Float64Array[];
  biases: Float64Array;
}

export interface EncodedLayer {
  outputCount: number;
  /** The value of one fixed-point step. */
  scale: number;
  /** The biases, then each weight row. */
  digits: string;
}

const RADIX = 64;
const ZERO_DIGIT_CODE = 48;
const ZERO_LEVEL = (RADIX * RADIX) / 2;

export function encodeLayer({ weightRows, biases }: Layer): EncodedLayer {
  const parameters = [biases, ...weightRows].flatMap((row) => Array.from(row));
  const scale = parameters.reduce((max, value) => Math.max(max, Math.abs(value)), 0) / (ZERO_LEVEL - 1);
  const digits = parameters.map((value) => {
    const level = Math.round(value / scale) + ZERO_LEVEL;
    return String.fromCharCode(
      ZERO_DIGIT_CODE + Math.floor(level / RADIX),
      ZERO_DIGIT_CODE + (level % RADIX),
    );
  });
  return { outputCount: biases.length, scale, digits: digits.join('') };
}

export function decodeLayer({ outputCount, scale, digits }: EncodedLayer): Layer {
  const codeOffset = ZERO_DIGIT_CODE * (RADIX + 1) + ZERO_LEVEL;
  const rows: Float64Array[] = [];
  for (let digitIndex = 0; digitIndex < digits.length;) {
    const row = new Float64Array(outputCount);
    for (let outputIndex = 0; outputIndex < outputCount; outputIndex++, digitIndex += 2) {
      row[outputIndex] =
        scale * (digits.charCodeAt(digitIndex) * RADIX + digits.charCodeAt(digitIndex + 1) - codeOffset);
    }
    rows.push(row);
  }
  return { biases: rows[0]!, weightRows: rows.slice(1) };
}
