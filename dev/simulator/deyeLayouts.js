// Written from the protocol documents and not imported from the driver, so that a wrong address
// in either of the two fails a test.
import { toRegisterBlock } from './registerEncoding.js';

export const THREE_PHASE_LAYOUT = {
  deviceType: 0x0500,
  settings: {
    maxChargeCurrent: 108,
    controlBasis: 111,
    lowSoc: 117,
    gridChargeCurrent: 128,
    gridChargeEnable: 130,
    workMode: 142,
    exportLimit: 143,
    timeOfUseEnable: 146,
    slotStart: 148,
    slotPower: 154,
    slotSoc: 166,
    slotFlags: 172,
  },
  mapMeasurements: values => ({
    ...toRegisterBlock(20, values.ratedPower),
    ...toRegisterBlock(62, values.clock),
    115: values.shutdownSoc,
    ...toRegisterBlock(210, values.bms),
    224: values.soh,
    541: values.heatSinkTemp,
    552: values.isGridRelayClosed ? 0b101 : 0b001,
    ...toRegisterBlock(555, values.faults),
    ...toRegisterBlock(586, [values.batteryTemp, values.batteryVoltage, values.soc]),
    ...toRegisterBlock(590, [values.batteryPower, values.batteryCurrent]),
    ...toRegisterBlock(598, Array(3).fill(values.gridVoltage)),
    653: values.loadPower,
    667: values.generatorPower,
  }),
};

export const SINGLE_PHASE_LAYOUT = {
  deviceType: 0x0300,
  settings: {
    maxChargeCurrent: 210,
    controlBasis: 213,
    lowSoc: 219,
    gridChargeCurrent: 230,
    gridChargeEnable: 232,
    workMode: 244,
    exportLimit: 245,
    timeOfUseEnable: 248,
    slotStart: 250,
    slotPower: 256,
    slotSoc: 268,
    slotFlags: 274,
  },
  mapMeasurements: values => ({
    ...toRegisterBlock(16, values.ratedPower),
    ...toRegisterBlock(22, values.clock),
    91: values.heatSinkTemp,
    ...toRegisterBlock(103, values.faults),
    150: values.gridVoltage,
    166: values.generatorPower,
    178: values.loadPower,
    ...toRegisterBlock(182, [values.batteryTemp, values.batteryVoltage, values.soc]),
    ...toRegisterBlock(190, [values.batteryPower, values.batteryCurrent]),
    194: values.isGridRelayClosed ? 1 : 0,
    197: values.soh,
    217: values.shutdownSoc,
    ...toRegisterBlock(312, values.bms),
  }),
};
