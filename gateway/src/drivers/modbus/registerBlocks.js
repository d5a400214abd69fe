import { isModbusException } from '../DeviceError.js';

// One unanswered block may be that block's problem; two in a row mean that the link is down.
const MAX_CONSECUTIVE_LINK_FAILURES = 2;

export function listAddresses(firstAddress, count) {
  return Array.from({ length: count }, (_, index) => firstAddress + index);
}

/** Returns the smallest block that contains all of `addresses`. */
export function getEnclosingBlock(addresses) {
  const address = Math.min(...addresses);
  return { address, count: Math.max(...addresses) - address + 1 };
}

/** Reads the block `{unitId, address, count}` into an object keyed by address. */
export async function readBlock(connection, block) {
  const values = await connection.readRegisters(block);
  return Object.fromEntries(values.map((value, index) => [block.address + index, value]));
}

/**
 * Reads `blocks` into an object keyed by address, without the addresses of blocks that failed.
 * Rejects with the first error if no block could be read.
 */
export async function readAvailableBlocks(connection, blocks) {
  const registers = {};
  const pendingBlocks = [...blocks];
  let firstError;
  let linkFailureCount = 0;
  while (pendingBlocks.length > 0 && linkFailureCount < MAX_CONSECUTIVE_LINK_FAILURES) {
    const { isRetry, ...block } = pendingBlocks.shift();
    try {
      Object.assign(registers, await readBlock(connection, block));
      linkFailureCount = 0;
    } catch (error) {
      firstError ??= error;
      linkFailureCount = isModbusException(error) ? 0 : linkFailureCount + 1;
      // Noise on RS485 corrupts single frames, and a null reading would suspend a running action.
      if (linkFailureCount > 0 && !isRetry) {
        pendingBlocks.push({ ...block, isRetry: true });
      }
    }
  }
  if (Object.keys(registers).length === 0) {
    throw firstError;
  }
  return registers;
}
