import { setTimeout as delay } from 'node:timers/promises';
import ModbusClient from 'modbus-serial';
import { createMutex } from '../../mutex.js';
import { DeviceError } from '../DeviceError.js';
import { TRANSPORTS } from './transports.js';

/** modbus-serial would wait for the timeout even though the port has closed. */
function rejectOnClose(client, reply) {
  return new Promise((resolve, reject) => {
    const handleClose = () => reject(new Error('The connection closed before the reply'));
    client.once('close', handleClose);
    reply.then(resolve, reject).finally(() => client.off('close', handleClose));
  });
}

/** Returns a connection that opens on demand, reopens after a failure and queues its requests. */
export function createModbusConnection(options) {
  const { transport, host, port, serialPath, timeoutMs } = options;
  const { hasTransactionIds, openClient, closeClient } = TRANSPORTS[transport];
  const endpoint = transport === 'serial' ? serialPath : `${host}:${port}`;
  const runExclusive = createMutex();
  let client = null;
  let reopenAtMs = 0;

  async function discardClient() {
    if (client) {
      await closeClient(client);
      client = null;
    }
  }

  async function ensureOpenClient() {
    if (client?.isOpen) {
      return;
    }
    await discardClient();
    await delay(Math.max(0, reopenAtMs - performance.now()));
    client = new ModbusClient();
    // A port error also fails the current or next request, which reports it.
    client.on('error', () => {});
    client.setTimeout(timeoutMs);
    await openClient(client, options);
  }

  async function sendRequest({ description, exceptionCode, unitId, send }) {
    try {
      await ensureOpenClient();
      client.setID(unitId);
      return await rejectOnClose(client, send());
    } catch (cause) {
      const message = `${description} on unit ${unitId} at ${endpoint} failed: ${cause.message}`;
      if (cause.modbusCode !== undefined) {
        throw new DeviceError(exceptionCode, message, { cause });
      }
      // An RTU reply does not identify its request, so a late one must find the port closed.
      if (cause.errno === 'ETIMEDOUT' && !hasTransactionIds) {
        reopenAtMs = performance.now() + timeoutMs;
      }
      await discardClient();
      throw new DeviceError('DEVICE_UNREACHABLE', message, { cause });
    }
  }

  /** Resolves to the values of `count` holding registers from `address` (function 3). */
  function readRegisters({ unitId, address, count }) {
    return runExclusive(() =>
      sendRequest({
        description: `Reading ${count} registers from ${address}`,
        exceptionCode: 'DEVICE_UNREACHABLE',
        unitId,
        send: async () => (await client.readHoldingRegisters(address, count)).data,
      }),
    );
  }

  /** Writes `values` from `address` with function 16, the only write function that Deye accepts. */
  function writeRegisters({ unitId, address, values }) {
    return runExclusive(() =>
      sendRequest({
        description: `Writing [${values}] to register ${address}`,
        exceptionCode: 'DEVICE_WRITE_FAILED',
        unitId,
        send: () => client.writeRegisters(address, values),
      }),
    );
  }

  return { readRegisters, writeRegisters, close: () => runExclusive(discardClient) };
}
