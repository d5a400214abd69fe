/** Returns `values` as consecutive registers from `firstAddress`, keyed by address. */
export function toRegisterBlock(firstAddress, values) {
  return Object.fromEntries(values.map((value, index) => [firstAddress + index, value]));
}

/** Packs `bytes` into registers, high byte first. */
export function packBytes(bytes) {
  const buffer = Buffer.from(bytes);
  return Array.from({ length: buffer.length / 2 }, (_, index) => buffer.readUInt16BE(2 * index));
}

/** Rounds `value` to a 16-bit register in two's complement. */
export function toRegisterValue(value) {
  return Math.round(value) & 0xffff;
}
