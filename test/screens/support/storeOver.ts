/** A phone's storage, kept in a map. */
export const storeOver = (entries = new Map()) => ({
  getItem: async key => entries.get(key) ?? null,
  setItem: async (key, value) => void entries.set(key, value),
  removeItem: async key => void entries.delete(key),
});
