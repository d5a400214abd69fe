function findSavedSettings(store, identity) {
  const { savedSettings } = store.getState();
  return savedSettings?.serialNumber === identity.serialNumber ? savedSettings : null;
}

/** Keeps a forced action of the previous process from being saved as the owner's setting. */
async function clearForcedAction({ driver, store }, context) {
  const { socMin, socMax } = store.getState().ownerSettings;
  const target = { action: 'selfConsumption', powerKW: null, socMin, socMax, endsAtMs: null };
  await driver.applyTarget(target, { ...context, savedSettings: await driver.readSettings() });
}

/**
 * Resolves to the inverter's own settings, once they are on disk. After a crash the device holds
 * the gateway's settings, so those saved earlier for the same device are never replaced.
 */
export async function ensureSavedSettings({ driver, store, logger }, identity, context) {
  if (!findSavedSettings(store, identity)) {
    if (store.getState().areSavedSettingsLost) {
      await clearForcedAction({ driver, store }, context);
    }
    const savedSettings = await driver.readSettings();
    await store.commitState({ savedSettings, areSavedSettingsLost: false });
    logger.info({ savedSettings }, 'Saved the inverter settings and took control');
  }
  return store.getState().savedSettings;
}

export async function restoreDeviceSettings({ driver, store, logger }, identity) {
  const savedSettings = findSavedSettings(store, identity);
  if (savedSettings) {
    await driver.restoreSettings(savedSettings);
    store.updateState({ savedSettings: null });
    logger.info('Restored the inverter settings and released control');
  }
}
