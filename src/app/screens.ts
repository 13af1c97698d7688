/** Launch runs only the Calendar's code. The other flows' code runs just after, or when asked for. */
import type { ComponentType } from 'react';

import type { Routes, StackScreens } from './routes';

type Flow = () => StackScreens;

const FLOWS: Flow[] = [
  () => (require('./day') as typeof import('./day')).dayScreens,
  () => (require('./profiles') as typeof import('./profiles')).profileScreens,
  () => (require('./chart') as typeof import('./chart')).chartScreens,
  () => (require('./tools') as typeof import('./tools')).toolScreens,
  () => (require('./dates') as typeof import('./dates')).dateScreens,
  () => (require('./goodDays') as typeof import('./goodDays')).goodDayScreens,
  () => (require('./readings') as typeof import('./readings')).readingScreens,
  () => (require('./settings') as typeof import('./settings')).settingsScreens,
];

export const profilesTab = (): ComponentType =>
  (require('./profiles') as typeof import('./profiles')).ProfilesScreen;

export const toolsTab = (): ComponentType =>
  (require('./tools') as typeof import('./tools')).ToolsScreen;

export function screenNamed(name: keyof Routes): ComponentType {
  return FLOWS.find((flow) => name in flow())?.()[name] as ComponentType;
}

const FIRST_PAUSE_MS = 100;
const PAUSE_MS = 20;

/** Loads the flows, with room for a press between them, and draws nothing. Returns a way to stop. */
export function loadFlowsSoon(): () => void {
  const waiting = [...FLOWS];
  let timer = setTimeout(function loadNext() {
    waiting.shift()?.();
    if (waiting.length > 0) timer = setTimeout(loadNext, PAUSE_MS);
  }, FIRST_PAUSE_MS);
  return () => clearTimeout(timer);
}
