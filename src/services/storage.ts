import { asyncStore, type KeyValueStore } from './keyValue';
import { secureStore } from './secureStore';

/** A key with this prefix lives in the keychain. */
export const SECURE_PREFIX = 'secure.';

const plainStore = asyncStore('almanac.');
const isSecure = (key: string): boolean => key.startsWith(SECURE_PREFIX);

/** All that the app keeps on the device, as one store. */
export const deviceStorage: KeyValueStore = {
  async keys() {
    const [plain, secure] = await Promise.all([plainStore.keys(), secureStore.keys()]);
    return [...plain, ...secure];
  },
  async read(keys) {
    const [plain, secure] = await Promise.all([
      plainStore.read(keys.filter((key) => !isSecure(key))),
      secureStore.read(keys.filter(isSecure)),
    ]);
    plain.reverse();
    secure.reverse();
    return keys.map((key) => (isSecure(key) ? secure : plain).pop() ?? null);
  },
  async write(entries) {
    await plainStore.write(entries.filter(([key]) => !isSecure(key)));
    await secureStore.write(entries.filter(([key]) => isSecure(key)));
  },
};
