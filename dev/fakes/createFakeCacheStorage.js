/** The AsyncStorage methods that the app calls, over a plain object or `localStorage`. */
export function createFakeCacheStorage(items = {}) {
  return {
    items,
    getAllKeys: async () => Object.keys(items),
    getItem: async key => items[key] ?? null,
    async setItem(key, value) {
      items[key] = value;
    },
    async removeItem(key) {
      delete items[key];
    },
  };
}
