import { describeRegion, GOVERNED_REGIONS, type Region } from '@/engine';
import type { Settings } from '@/types/settings';

const SHOWN_AT_FIRST = GOVERNED_REGIONS.filter((region) => describeRegion(region).isOnByDefault);

/** The device's own region, while the calendar shows the default one's days off and not its own. */
export function regionToOffer(country: string | null, settings: Settings): Region | undefined {
  const isShown = (region: Region): boolean => settings[`show${region}`];
  if (settings.hasChosenRegions || !SHOWN_AT_FIRST.some(isShown)) return undefined;
  return GOVERNED_REGIONS.find(
    (region) => describeRegion(region).government?.country === country && !isShown(region),
  );
}

/** The switches that put a region's days off in place of the default one's. */
export function showingOnly(region: Region): Partial<Settings> {
  return Object.fromEntries(
    [...SHOWN_AT_FIRST, region].map((each) => [`show${each}`, each === region]),
  );
}
