const UNAVAILABLE_VALUE = 0xffff;

/** Returns `raw / divisor`, or null if the register was not read or holds 0xFFFF. */
export function decodeUnsigned(raw, divisor = 1) {
  return raw === undefined || raw === UNAVAILABLE_VALUE ? null : raw / divisor;
}

/** Returns the two's-complement `raw` over `divisor`, or null if the register was not read. */
export function decodeSigned(raw, divisor = 1) {
  // Adding 0 turns the −0 that a negative divisor produces into 0.
  return raw === undefined ? null : Int16Array.of(raw)[0] / divisor + 0;
}

export function encodeSigned(value) {
  return Uint16Array.of(Math.round(value))[0];
}

/** Splits each register into its high and low byte. */
export function toBytes(values) {
  return values.flatMap(value => [value >> 8, value & 0xff]);
}

export function decodeText(values) {
  return Buffer.from(toBytes(values)).toString('ascii').replaceAll('\0', '').trim();
}

/** Returns the indexes of the set bits in `words`; the first word holds bits 0 to 15. */
export function listSetBits(words) {
  const bitIndexes = Array.from({ length: words.length * 16 }, (_, index) => index);
  return bitIndexes.filter(index => words[Math.floor(index / 16)] & (1 << (index % 16)));
}

export function formatHex(value) {
  return `0x${value.toString(16).toUpperCase().padStart(4, '0')}`;
}
