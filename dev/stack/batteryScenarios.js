import { createBatteryState } from '../simulator/batteryModel.js';

const { tempC, ambientC, cellSpreadC } = createBatteryState();
const NORMAL_STATE = {
  gridOnline: true,
  tempC,
  ambientC,
  cellSpreadC,
  temperatureSensorFailed: false,
  bmsFault: false,
  inverterFault: false,
};

function buildStateScenario(id, label, changes) {
  return { id, label, run: ({ simulator }) => simulator.setState(changes) };
}

function setSoc({ simulator, body: { socPct = 50 } }) {
  if (typeof socPct !== 'number' || socPct < 0 || socPct > 100) {
    throw new RangeError(`socPct must be a number between 0 and 100, received ${socPct}`);
  }
  simulator.setState({ socPct });
}

function restoreNormalState({ simulator }) {
  simulator.setState(NORMAL_STATE);
  simulator.setLink({ unplugged: false });
}

/** Scenarios that act on a site's simulator. The app learns of them through gateway and backend. */
export const BATTERY_SCENARIOS = [
  buildStateScenario('grid-outage', 'Grid outage', { gridOnline: false }),
  buildStateScenario('grid-restored', 'Grid restored', { gridOnline: true }),
  buildStateScenario('low-soc', 'Drop SOC to 18 %', { socPct: 18 }),
  { id: 'set-soc', label: 'Set SOC to 50 %', run: setSoc },
  buildStateScenario('bms-alarm', 'Critical BMS alarm', { bmsFault: true }),
  buildStateScenario('inverter-fault', 'Inverter fault', { inverterFault: true }),
  buildStateScenario('frost', 'Frost', { tempC: -3, ambientC: -4 }),
  buildStateScenario('overheating', 'Overheating', { tempC: 47, ambientC: 47 }),
  buildStateScenario('sensor-failure', 'Sensor failure', { temperatureSensorFailed: true }),
  {
    id: 'inverter-unplugged',
    label: 'Inverter unplugged',
    run: ({ simulator }) => simulator.setLink({ unplugged: true }),
  },
  { id: 'battery-normal', label: 'Back to normal', run: restoreNormalState },
].map(scenario => ({ ...scenario, group: 'Battery' }));
