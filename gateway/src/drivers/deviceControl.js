import { createWriteError } from './DeviceError.js';
import { listChanges } from './registerWriter.js';
import { assertValidTarget } from './target.js';

const SAVED_SETTINGS_FORMAT_VERSION = 1;

/** Adds the write guards that all families share to the family-specific `device`. */
export function createDeviceControl(device, driverName) {
  const { settingsWriter } = device;
  let lastAppliedWrites = [];

  async function identifyFamilyMember() {
    const identity = await device.identifyDevice();
    if (!identity.matchesFamily) {
      throw createWriteError(`Device type ${identity.deviceType} does not match ${driverName}`);
    }
    return identity;
  }

  // Checked before every write, because another device can take over the address at any time.
  async function assertSameDevice(savedSettings) {
    const { serialNumber } = await identifyFamilyMember();
    const { formatVersion, driver, serialNumber: savedSerialNumber } = savedSettings;
    if (formatVersion !== SAVED_SETTINGS_FORMAT_VERSION) {
      throw createWriteError(`savedSettings.formatVersion ${formatVersion} is not supported`);
    }
    if (driver !== driverName || savedSerialNumber !== serialNumber) {
      throw createWriteError(
        `savedSettings belong to ${driver} ${savedSerialNumber}, not ${driverName} ${serialNumber}`,
      );
    }
  }

  // Each stage is read back before the next, so a lost limit never precedes a forcing flag.
  async function writeChanges(changes) {
    for (const stage of device.splitIntoStages(changes)) {
      if (stage.length > 0) {
        await settingsWriter.writeValues(stage);
      }
    }
  }

  async function readSettings() {
    const { serialNumber } = await identifyFamilyMember();
    return {
      formatVersion: SAVED_SETTINGS_FORMAT_VERSION,
      driver: driverName,
      serialNumber,
      registers: await settingsWriter.readValues(),
    };
  }

  async function restoreSettings(savedSettings) {
    await assertSameDevice(savedSettings);
    lastAppliedWrites = [];
    const writes = Object.entries(savedSettings.registers).map(([address, value]) => ({
      address: Number(address),
      value,
    }));
    await writeChanges(listChanges(writes, await settingsWriter.readValues()));
  }

  // A device that ignores SOC limits is safer with its owner's settings than with the last target.
  async function releaseIfUncontrollable(savedSettings) {
    const [message] = await device.listConfigurationErrors();
    if (message) {
      await restoreSettings(savedSettings);
      throw createWriteError(message);
    }
  }

  async function applyTarget(target, context) {
    assertValidTarget(target);
    const currentSettings = await settingsWriter.readValues();
    const driftDetected = listChanges(lastAppliedWrites, currentSettings).length > 0;
    const { settings, setpoints = [] } = await device.planTarget(target, {
      ...context,
      currentSettings,
    });
    const changes = listChanges(settings, currentSettings);

    if (changes.length > 0 || setpoints.length > 0) {
      await assertSameDevice(context.savedSettings);
      await releaseIfUncontrollable(context.savedSettings);
      context.signal?.throwIfAborted();
    }
    // A write that fails midway must not look like somebody else's change in the next call.
    lastAppliedWrites = [];
    await writeChanges(changes);
    lastAppliedWrites = settings;
    if (setpoints.length > 0) {
      await device.setpointWriter.writeValues(setpoints);
    }
    return { writeCount: changes.length, driftDetected };
  }

  return { readSettings, restoreSettings, applyTarget };
}
