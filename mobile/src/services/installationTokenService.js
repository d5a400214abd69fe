import { v4 as generateUuid, validate as isUuid } from 'uuid';

const TOKEN_KEY = 'settings:1:installationToken';

/** The token grants nothing. It outlives a sign-out, so the server can drop the old queue. */
export async function getInstallationToken(cacheStorage) {
  const storedToken = await cacheStorage.getItem(TOKEN_KEY);
  if (isUuid(storedToken)) {
    return storedToken;
  }
  const token = generateUuid();
  await cacheStorage.setItem(TOKEN_KEY, token);
  return token;
}
