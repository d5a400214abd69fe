import {
  EXCEPTION_CODES,
  ModbusException,
  startModbusServer,
} from '@komora/dev/simulator/startModbusServer.js';

/** Serves fixed `registers`. Other addresses read `defaultValue`, or fail without one. */
export async function serveRegisters(testContext, registers, defaultValue) {
  const server = await startModbusServer({
    readRegisters({ address, count }) {
      const values = Array.from(
        { length: count },
        (_, index) => registers[address + index] ?? defaultValue,
      );
      if (values.includes(undefined)) {
        throw new ModbusException(EXCEPTION_CODES.illegalAddress);
      }
      return values;
    },
  });
  testContext.after(server.close);
  return { host: server.host, port: server.port };
}
