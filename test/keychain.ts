/** Stands in for expo-secure-store, with the limits that its documentation gives. */
export const keychain = new Map();

function checked(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key: ${key}`);
  return key;
}

export const secureStoreModule = {
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  getItemAsync: async (key) => keychain.get(checked(key)) ?? null,
  deleteItemAsync: async (key) => void keychain.delete(checked(key)),
  async setItemAsync(key, value) {
    if (new TextEncoder().encode(value).length > 2048) throw new Error(`Too large: ${key}`);
    keychain.set(checked(key), value);
  },
};
