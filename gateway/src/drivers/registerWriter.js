import { setTimeout as delay } from 'node:timers/promises';
import { createWriteError } from './DeviceError.js';
import { getEnclosingBlock, readBlock } from './modbus/registerBlocks.js';

// A device may acknowledge a write before its register shows the new value.
const READ_BACK_ATTEMPT_COUNT = 4;

/** Returns the `{address, value}` entries of `writes` that differ from `registers`. */
export function listChanges(writes, registers) {
  return writes.filter(({ address, value }) => registers[address] !== value);
}

function groupConsecutiveWrites(writes) {
  const requests = [];
  for (const { address, value } of writes) {
    const previous = requests.at(-1);
    if (previous && previous.address + previous.values.length === address) {
      previous.values.push(value);
    } else {
      requests.push({ address, values: [value] });
    }
  }
  return requests;
}

/** Returns the only write path to a device: it accepts `allowedAddresses` alone and reads back. */
export function createRegisterWriter(options) {
  const { connection, unitId, allowedAddresses, writeGapMs, readBackRetryDelayMs } = options;

  /** Resolves to the values of `allowedAddresses`, keyed by address. */
  async function readValues() {
    const block = { unitId, ...getEnclosingBlock(allowedAddresses) };
    const registers = await readBlock(connection, block);
    return Object.fromEntries(allowedAddresses.map(address => [address, registers[address]]));
  }

  function assertWritable({ address, value }) {
    if (!allowedAddresses.includes(address)) {
      throw createWriteError(`Register ${address} is not in the driver's write allowlist`);
    }
    if (!Number.isInteger(value) || value < 0 || value > 0xffff) {
      throw createWriteError(`Register ${address} needs a 16-bit integer, received ${value}`);
    }
  }

  async function verifyWrites(writes, attemptNumber = 1) {
    const registers = await readValues();
    const [mismatch] = listChanges(writes, registers);
    if (!mismatch) {
      return;
    }
    if (attemptNumber === READ_BACK_ATTEMPT_COUNT) {
      const { address, value } = mismatch;
      throw createWriteError(
        `Register ${address} reads ${registers[address]} after ${value} was written`,
      );
    }
    await delay(readBackRetryDelayMs);
    await verifyWrites(writes, attemptNumber + 1);
  }

  /** Sends `writes` in order. If one of them is not allowed, none is sent. */
  async function writeValues(writes) {
    writes.forEach(assertWritable);
    for (const [index, request] of groupConsecutiveWrites(writes).entries()) {
      if (index > 0) {
        await delay(writeGapMs);
      }
      await connection.writeRegisters({ unitId, ...request });
    }
    await verifyWrites(writes);
  }

  return { readValues, writeValues };
}
