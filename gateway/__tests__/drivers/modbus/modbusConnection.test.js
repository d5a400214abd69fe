import assert from 'node:assert/strict';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, it } from 'node:test';
import { startSimulator } from '@komora/dev/simulator/startSimulator.js';
import { createModbusConnection } from '../../../src/drivers/modbus/modbusConnection.js';

const TIMEOUT_MS = 750;
const SOC_BLOCK = { unitId: 1, address: 588, count: 1 };
const SOH_BLOCK = { unitId: 1, address: 224, count: 1 };
const UNREACHABLE_ERROR = { code: 'DEVICE_UNREACHABLE' };

for (const transport of ['tcp', 'rtu-over-tcp']) {
  async function connectToSimulator(testContext) {
    const simulator = await startSimulator({ transport });
    const connection = createModbusConnection({
      ...simulator.deviceOptions,
      timeoutMs: TIMEOUT_MS,
    });
    testContext.after(() => connection.close().then(simulator.close));
    return { simulator, connection };
  }

  describe(`a ${transport} connection`, () => {
    it('reads back the registers that it wrote', async t => {
      const { connection } = await connectToSimulator(t);
      await connection.writeRegisters({ unitId: 1, address: 166, values: [41, 42] });
      const values = await connection.readRegisters({ unitId: 1, address: 166, count: 2 });
      assert.deepEqual(values, [41, 42]);
    });

    it('gives each concurrent request its own reply', async t => {
      const { connection } = await connectToSimulator(t);
      const replies = await Promise.all([SOC_BLOCK, SOH_BLOCK].map(connection.readRegisters));
      assert.deepEqual(replies, [[50], [98]]);
    });

    it('names the unit and the exception when the unit id is wrong', async t => {
      const { connection } = await connectToSimulator(t);
      const request = connection.readRegisters({ ...SOC_BLOCK, unitId: 7 });
      await assert.rejects(request, /on unit 7 at 127\.0\.0\.1:\d+ failed: Modbus exception 11/);
    });

    for (const linkFault of ['hanging', 'unplugged']) {
      it(`recovers after the device was ${linkFault}`, async t => {
        const { connection, simulator } = await connectToSimulator(t);
        simulator.setLink({ [linkFault]: true });
        await assert.rejects(connection.readRegisters(SOC_BLOCK), UNREACHABLE_ERROR);
        simulator.setLink({ [linkFault]: false });
        assert.deepEqual(await connection.readRegisters(SOC_BLOCK), [50]);
      });
    }

    it('does not wait for the timeout when the peer closes', async t => {
      const { connection, simulator } = await connectToSimulator(t);
      simulator.setLink({ unplugged: true });
      await assert.rejects(connection.readRegisters(SOC_BLOCK), /closed before the reply/);
    });

    it('does not take a late reply for that of the next request', async t => {
      const { connection, simulator } = await connectToSimulator(t);
      simulator.setLink({ responseDelayMs: TIMEOUT_MS + 50 });
      await assert.rejects(connection.readRegisters(SOC_BLOCK), UNREACHABLE_ERROR);
      simulator.setLink({ responseDelayMs: 100 });
      assert.deepEqual(await connection.readRegisters(SOH_BLOCK), [98]);
    });

    it('names the cause when nothing listens', async t => {
      const { connection, simulator } = await connectToSimulator(t);
      await simulator.close();
      await assert.rejects(connection.readRegisters(SOC_BLOCK), /ECONNREFUSED/);
    });
  });
}

describe('a serial connection', () => {
  it('names the path of a port that cannot be opened', async () => {
    const connection = createModbusConnection({
      transport: 'serial',
      serialPath: path.join(tmpdir(), 'komora-missing-serial-port'),
      baudRate: 9600,
      timeoutMs: TIMEOUT_MS,
    });
    await assert.rejects(connection.readRegisters(SOC_BLOCK), {
      ...UNREACHABLE_ERROR,
      message: /komora-missing-serial-port failed/,
    });
  });
});
