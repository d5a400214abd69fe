import { createSimulation, createSimulationState } from './createSimulation.js';
import { createDeyeInverter } from './deyeInverter.js';
import { SINGLE_PHASE_LAYOUT, THREE_PHASE_LAYOUT } from './deyeLayouts.js';
import { toRegisterValue } from './registerEncoding.js';
import { EXCEPTION_CODES, ModbusException, startModbusServer } from './startModbusServer.js';
import { createVictronSystem } from './victronSystem.js';

const INVERTER_FACTORIES = {
  'deye-three-phase': state => createDeyeInverter(THREE_PHASE_LAYOUT, state),
  'deye-single-phase': state => createDeyeInverter(SINGLE_PHASE_LAYOUT, state),
  'victron-gx': createVictronSystem,
};

/** Serves a simulated inverter and battery over Modbus. docs/development.md lists the controls. */
export async function startSimulator({
  driver = 'deye-three-phase',
  transport = 'tcp',
  port = 0,
  clock = Date,
  state = {},
} = {}) {
  const initialState = createSimulationState(state);
  const inverter = INVERTER_FACTORIES[driver](initialState);
  const simulation = createSimulation({ inverter, initialState, clock });
  const registerFaults = { overrides: {}, unreadableAddresses: [], ignoredWriteAddresses: [] };
  const writeLog = [];
  let registerCache = null;

  // One reading is several requests, and encoding the registers is the slowest part of each.
  function getRegisters() {
    if (registerCache?.timeMs !== clock.now()) {
      const snapshot = simulation.takeSnapshot();
      registerCache = { timeMs: snapshot.nowMs, registers: inverter.getRegisters(snapshot) };
    }
    return registerCache.registers;
  }

  function getRegisterValues(firstAddress, count) {
    const registers = getRegisters();
    return Array.from({ length: count }, (_, index) => {
      const address = firstAddress + index;
      return toRegisterValue(registerFaults.overrides[address] ?? registers[address] ?? 0);
    });
  }

  function setRegister(address, value) {
    inverter.writeRegister({ address, value, nowMs: simulation.takeSnapshot().nowMs });
    registerCache = null;
  }

  function setState(changes) {
    simulation.setState(changes);
    registerCache = null;
  }

  function assertUnitId({ unitId, address }) {
    if (unitId !== inverter.getUnitId(address)) {
      throw new ModbusException(EXCEPTION_CODES.unknownUnit);
    }
  }

  function readRegisters({ unitId, address, count }) {
    assertUnitId({ unitId, address });
    const isRequested = candidate => candidate >= address && candidate < address + count;
    if (registerFaults.unreadableAddresses.some(isRequested)) {
      throw new ModbusException(EXCEPTION_CODES.illegalAddress);
    }
    return getRegisterValues(address, count);
  }

  function writeRegisters(request) {
    assertUnitId(request);
    request.values.forEach((value, index) => {
      const address = request.address + index;
      if (!registerFaults.ignoredWriteAddresses.includes(address)) {
        setRegister(address, value);
      }
      const persistent = inverter.isPersistent(address);
      writeLog.push({ address, value, persistent, timeMs: clock.now() });
    });
  }

  const server = await startModbusServer({ transport, port, readRegisters, writeRegisters });
  return {
    ...server,
    deviceOptions: { driver, transport, host: server.host, port: server.port },
    getState: () => simulation.takeSnapshot().state,
    setState,
    getRegister: address => getRegisterValues(address, 1)[0],
    setRegister,
    setRegisterFaults: changes => void Object.assign(registerFaults, changes),
    writeLog,
    countPersistentWrites: () => writeLog.filter(write => write.persistent).length,
  };
}
