// iOS keeps keychain items after the app is uninstalled, but deletes its AsyncStorage.
const INSTALL_MARKER_KEY = 'installMarker';

export async function hasInstallMarker(cacheStorage) {
  return (await cacheStorage.getItem(INSTALL_MARKER_KEY)) !== null;
}

export function writeInstallMarker(cacheStorage) {
  return cacheStorage.setItem(INSTALL_MARKER_KEY, '1');
}
