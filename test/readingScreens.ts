import { deviceStorage } from '@/services/storage';

import { openApp } from './app';
import { exampleProfile } from './profiles';
import { CONSENT } from './readings';
import { fixedFetch } from './streams';

export const profile = exampleProfile();
export const other = exampleProfile({ name: '乙', birthSolar: '1992-08-15' });

/** The bodies that a route has been sent. */
export const sent = (route) =>
  fetch.mock.calls.filter(([url]) => url === route).map(([, { body }]) => JSON.parse(body));

export function respond(route, response) {
  fetch.mockImplementation(async (url, init) => (url === route ? response : fixedFetch(url, init)));
}

/** Opens a screen with two profiles stored, consent given, and a backend of fixed replies. */
export async function open(name, records, params = { profileId: profile.id }) {
  global.fetch = jest.fn(fixedFetch);
  const all = {
    [`profile.${profile.id}`]: profile,
    [`profile.${other.id}`]: other,
    ...CONSENT,
    ...records,
  };
  await deviceStorage.write(
    Object.entries(all).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  await openApp(name, params);
}
