const CACHE_PREFIX = 'cache:';
const CACHE_FORMAT_VERSION = 1;

// AsyncStorage holds 6 MB on Android.
const MAX_CACHE_LENGTH = 2_000_000;

function getUserPrefix(userId) {
  return `${CACHE_PREFIX}${CACHE_FORMAT_VERSION}:${userId}:`;
}

async function listKeys(cacheStorage, prefix) {
  const keys = await cacheStorage.getAllKeys();
  return keys.filter(key => key.startsWith(prefix));
}

// `removeMany` is one SQL statement on Android, and older versions allow 999 parameters.
function removeKeys(cacheStorage, keys) {
  return Promise.all(keys.map(key => cacheStorage.removeItem(key)));
}

function parseEntry(entryId, text) {
  try {
    const { data, fetchedAtMs } = JSON.parse(text);
    return Number.isFinite(fetchedAtMs)
      ? { entryId, data, fetchedAtMs, length: text.length }
      : null;
  } catch {
    return null;
  }
}

function keepNewestEntries(entries) {
  let totalLength = 0;
  return [...entries]
    .sort((first, second) => second.fetchedAtMs - first.fetchedAtMs)
    .filter(entry => {
      totalLength += entry.length;
      return totalLength <= MAX_CACHE_LENGTH;
    });
}

/** Reads the user's entries. Corrupt ones, and the oldest past the size limit, are deleted. */
export async function readCache(cacheStorage, { userId, isValidEntry }) {
  const prefix = getUserPrefix(userId);
  const keys = await listKeys(cacheStorage, prefix);
  const texts = await Promise.all(keys.map(key => cacheStorage.getItem(key)));
  const parsedEntries = keys.map((key, index) =>
    parseEntry(key.slice(prefix.length), texts[index]),
  );
  const entries = keepNewestEntries(parsedEntries.filter(entry => entry && isValidEntry(entry)));

  const keptKeys = new Set(entries.map(entry => prefix + entry.entryId));
  await removeKeys(
    cacheStorage,
    keys.filter(key => !keptKeys.has(key)),
  );
  return entries;
}

export function writeCacheEntry(cacheStorage, { userId, entryId, data, fetchedAtMs }) {
  return cacheStorage.setItem(
    getUserPrefix(userId) + entryId,
    JSON.stringify({ data, fetchedAtMs }),
  );
}

export async function eraseCache(cacheStorage) {
  await removeKeys(cacheStorage, await listKeys(cacheStorage, CACHE_PREFIX));
}
