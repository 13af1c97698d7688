import { asyncStore, type KeyValueStore } from './keyValue';

/** A browser has no keychain. */
export const secureStore: KeyValueStore = asyncStore('keychain.');
