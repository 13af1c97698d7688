import 'react-native-get-random-values';

import { v4 } from 'uuid';

import { deviceStorage, SECURE_PREFIX } from './storage';

const DEVICE_KEY = `${SECURE_PREFIX}device`;

export function newId(): string {
  return v4();
}

async function readOrCreateDeviceId(): Promise<string> {
  const [stored] = await deviceStorage.read([DEVICE_KEY]);
  if (stored) return stored;
  const id = newId();
  await deviceStorage.write([[DEVICE_KEY, id]]);
  return id;
}

let lookup: Promise<string> | undefined;

/** This install's random id. It is read afresh each time, since Delete all data removes it. */
export function deviceId(): Promise<string> {
  lookup ??= readOrCreateDeviceId().finally(() => {
    lookup = undefined;
  });
  return lookup;
}
