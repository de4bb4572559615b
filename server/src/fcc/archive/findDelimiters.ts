const PIPE = 0x7c;
const PIPE_IN_EACH_BYTE = 0x7c7c7c7c;
const LOW_BITS = 0x7f7f7f7f;
/** Moves bits 7, 15, 23 and 31 of a word to bits 28 to 31 of the product. */
const GATHER_MULTIPLIER = 0x204081;
const BLOCK_BYTES = 16;

/**
 * Writes the offset of each `|` in [`start`, `end`) to `offsets`, from index 1, and returns the next index. It
 * compares four bytes at a time, because this loop visits every byte of an archive.
 */
export function findDelimiters(view: DataView, start: number, end: number, offsets: Int32Array): number {
  let index = 1;
  let offset = start;
  for (; offset + BLOCK_BYTES <= end; offset += BLOCK_BYTES) {
    let pipeBits = 0;
    for (let shift = 0; shift < BLOCK_BYTES; shift += 4) {
      const difference = view.getInt32(offset + shift, true) ^ PIPE_IN_EACH_BYTE;
      const zeroByteFlags = ~(((difference & LOW_BITS) + LOW_BITS) | difference | LOW_BITS);
      pipeBits |= (Math.imul(zeroByteFlags, GATHER_MULTIPLIER) >>> 28) << shift;
    }
    for (; pipeBits !== 0; pipeBits &= pipeBits - 1)
      offsets[index++] = offset + 31 - Math.clz32(pipeBits & -pipeBits);
  }
  for (; offset < end; offset++) if (view.getUint8(offset) === PIPE) offsets[index++] = offset;
  return index;
}
