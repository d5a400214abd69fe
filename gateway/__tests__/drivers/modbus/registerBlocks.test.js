import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { readAvailableBlocks } from '../../../src/drivers/modbus/registerBlocks.js';

const BLOCKS = [10, 20, 30, 40].map(address => ({ unitId: 1, address, count: 1 }));

/** Each register holds its own address. A request fails if `isLost(address, requestIndex)`. */
function createLossyConnection(isLost) {
  const requestedAddresses = [];
  return {
    requestedAddresses,
    async readRegisters({ address }) {
      const requestIndex = requestedAddresses.push(address) - 1;
      if (isLost(address, requestIndex)) {
        throw new Error(`No reply for ${address}`);
      }
      return [address];
    },
  };
}

describe('readAvailableBlocks', () => {
  it('repeats a request whose reply was lost', async () => {
    const connection = createLossyConnection((_address, requestIndex) => requestIndex === 0);
    const registers = await readAvailableBlocks(connection, BLOCKS);
    assert.deepEqual(Object.values(registers), [10, 20, 30, 40]);
  });

  it('omits only a block that is never answered', async () => {
    const connection = createLossyConnection(address => address === 10);
    assert.deepEqual(Object.values(await readAvailableBlocks(connection, BLOCKS)), [20, 30, 40]);
  });

  it('rejects after two requests when nothing is answered', async () => {
    const connection = createLossyConnection(() => true);
    await assert.rejects(readAvailableBlocks(connection, BLOCKS), /No reply for 10/);
    assert.deepEqual(connection.requestedAddresses, [10, 20]);
  });
});
