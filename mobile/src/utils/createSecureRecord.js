const FORMAT_VERSION = 1;

function parseRecord(text, schema) {
  try {
    const { version, value } = JSON.parse(text);
    return version === FORMAT_VERSION ? schema.validateSync(value, { strict: true }) : null;
  } catch {
    return null;
  }
}

/**
 * One versioned JSON value in secure storage. `read` resolves to null for a missing or malformed
 * value, and rejects while the keychain is inaccessible.
 */
export function createSecureRecord(secureStorage, key, schema) {
  return {
    read: async () => parseRecord(await secureStorage.getItem(key), schema),
    write: value => secureStorage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, value })),
    remove: () => secureStorage.removeItem(key),
  };
}
