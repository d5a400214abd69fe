const STORAGE_KEY = 'fakeSecureStorage';

/** With `storage` (localStorage's interface) the items survive a reload of the preview. */
export function createFakeSecureStorage({ storage } = {}) {
  const items = new Map(JSON.parse(storage?.getItem(STORAGE_KEY) ?? '[]'));
  const persistItems = () => storage?.setItem(STORAGE_KEY, JSON.stringify([...items]));

  return {
    getItem: async key => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
      persistItems();
    },
    async removeItem(key) {
      items.delete(key);
      persistItems();
    },

    getItems: () => Object.fromEntries(items),
  };
}
