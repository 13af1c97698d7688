import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import type { z } from 'zod';

import { type Routes, ROUTES } from './routes';

const TABLE: Record<string, { path?: string; screens?: object; params?: z.ZodType }> = ROUTES;

const isWellFormed = ({ name, params }: { name: string; params?: object }): boolean =>
  TABLE[name]?.params?.safeParse(params).success ?? true;

/** Addresses on the web, and under the phone's URL scheme. The tabs lie beneath every screen. */
export const linking: LinkingOptions<Routes> = {
  prefixes: ['almanacbazi://'],
  filter: (url) => !url.includes('expo-development-client'),
  config: {
    initialRouteName: 'Tabs',
    screens: Object.fromEntries(
      Object.entries(TABLE).map(([name, { path, screens }]) => [name, path ?? { screens }]),
    ),
  },
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    if (state?.routes.every(isWellFormed)) return state;
    return { routes: [{ name: 'Tabs' }, { name: 'NotFound' }] };
  },
};
