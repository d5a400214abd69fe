import { listAddresses } from '../modbus/registerBlocks.js';
import { encodeWindowDays, EVERY_DAY_MASK, layOutSlots, SLOT_COUNT } from './timeOfUseTable.js';

const EXPORT_FIRST_MODE = 0;
const ZERO_EXPORT_TO_LOAD_MODE = 1;
const GRID_CHARGE_FLAG = 1 << 0;
const HIGH_BYTE_MASK = 0xff00;
// A slot SOC above the battery's blocks discharge only while the grid is on. A discharge limit of
// 0 A would also block it, but might disable the backup supply.
const HOLD_SOC_PCT = 100;

/** Returns the write allowlist of a register map. */
export function listSettingAddresses({ settings }) {
  return Object.entries(settings).flatMap(([name, address]) =>
    listAddresses(address, name.startsWith('slot') ? SLOT_COUNT : 1),
  );
}

function getActionSlot({ action, powerKW, socMin, socMax }, { maxPowerKW, exportFlag }) {
  switch (action) {
    case 'charge':
      return { socPct: socMax, powerKW: maxPowerKW, flags: GRID_CHARGE_FLAG };
    case 'discharge':
      return { socPct: socMin, powerKW: Math.min(powerKW, maxPowerKW), flags: exportFlag };
    case 'idle':
      return { socPct: HOLD_SOC_PCT, powerKW: maxPowerKW, flags: 0 };
    default:
      return { socPct: socMin, powerKW: maxPowerKW, flags: 0 };
  }
}

function planSlots(target, { map, window, currentSettings, maxPowerKW, lowSocPct, isExporting }) {
  const { slotStart, slotPower, slotSoc, slotFlags } = map.settings;
  const slotOptions = { maxPowerKW, exportFlag: isExporting ? map.slotExportFlag : 0 };
  // What the inverter does after the window if the gateway has died. Charge and discharge end in
  // idle, which keeps the energy for an outage and stops export although the work mode persists.
  const fallbackAction = target.action === 'idle' ? 'selfConsumption' : 'idle';
  const layout = window && layOutSlots(window);

  return Array.from({ length: SLOT_COUNT }, (_, index) => {
    const action = !layout || layout[index].isInWindow ? target.action : fallbackAction;
    const slot = getActionSlot({ ...target, action }, slotOptions);
    // The high byte of the SOC and the other flags are the owner's generator settings.
    const generatorSoc = currentSettings[slotSoc + index] & HIGH_BYTE_MASK;
    const otherFlags =
      currentSettings[slotFlags + index] & ~(GRID_CHARGE_FLAG | map.slotExportFlag);
    return [
      ...(layout ? [{ address: slotStart + index, value: layout[index].startHhmm }] : []),
      { address: slotPower + index, value: Math.round(slot.powerKW * 1000) },
      {
        address: slotSoc + index,
        value: generatorSoc | Math.max(Math.round(slot.socPct), lowSocPct),
      },
      { address: slotFlags + index, value: otherFlags | slot.flags },
    ];
  }).flat();
}

function planModeSettings(target, { map, window, savedRegisters, chargeCurrentA, isExporting }) {
  const { gridChargeCurrent, gridChargeEnable, workMode, solarExportEnable } = map.settings;
  // With a dead gateway, a daily discharge would keep the battery empty. On days without the table
  // the inverter does not discharge on grid, and recharges if its owner has enabled that.
  const dayMask =
    target.action === 'discharge' && window ? encodeWindowDays(window) : EVERY_DAY_MASK;
  const values = { [map.settings.timeOfUseEnable]: dayMask };
  for (const address of [gridChargeCurrent, gridChargeEnable, workMode, solarExportEnable]) {
    values[address] = savedRegisters[address];
  }
  // With the table enabled, export-first mode would sell the battery as well as the solar surplus.
  if (savedRegisters[workMode] === EXPORT_FIRST_MODE) {
    values[workMode] = ZERO_EXPORT_TO_LOAD_MODE;
    values[solarExportEnable] = 1;
  }
  if (isExporting) {
    values[workMode] = EXPORT_FIRST_MODE;
  }
  if (target.action === 'charge') {
    values[gridChargeCurrent] = chargeCurrentA;
    values[gridChargeEnable] = 1;
  }
  return Object.entries(values).map(([address, value]) => ({ address: Number(address), value }));
}

/**
 * Returns the complete state for `target` as `{address, value}` entries. Without `window`, all six
 * slots get the action and their start times stay as they are.
 */
export function planDeyeSettings(target, options) {
  return [...planModeSettings(target, options), ...planSlots(target, options)].sort(
    (first, second) => first.address - second.address,
  );
}

/**
 * Orders `writes` so that an interruption between any two is safe: first whatever stops a forced
 * flow, then times and limits, and last whatever starts one.
 */
export function splitIntoSafeStages(writes, { settings, slotExportFlag }) {
  const flagAddresses = listAddresses(settings.slotFlags, SLOT_COUNT);
  const isSwitch = ({ address }) =>
    address === settings.workMode || flagAddresses.includes(address);
  const startsFlow = ({ address, value }) =>
    address === settings.workMode
      ? value === EXPORT_FIRST_MODE
      : (value & (GRID_CHARGE_FLAG | slotExportFlag)) !== 0;
  return [
    writes.filter(write => isSwitch(write) && !startsFlow(write)),
    writes.filter(write => !isSwitch(write)),
    writes.filter(write => isSwitch(write) && startsFlow(write)),
  ];
}
