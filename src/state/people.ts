import { type BirthYears, birthYears } from '@/engine';
import { isFamily } from '@/rules/profile';
import { birthOf, type Profile } from '@/types/profile';

import { useRecords } from './database';
import { profilesTable } from './tables';

export interface KnownPerson {
  profile: Profile;
  years: BirthYears;
}

/** Several screens read the same list, which changes only when a profile does. */
const known = new WeakMap<Profile[], KnownPerson[]>();

const closeness = (profile: Profile): number =>
  Number(isFamily(profile)) + Number(profile.isOwn === true);

function peopleOf(profiles: Profile[]): KnownPerson[] {
  const people =
    known.get(profiles) ??
    [...profiles]
      .sort((a, b) => closeness(b) - closeness(a) || (a.createdAt < b.createdAt ? -1 : 1))
      .map((profile) => ({ profile, years: birthYears({ birth: birthOf(profile) }) }));
  known.set(profiles, people);
  return people;
}

/** Every profile with its animals: the user's own, the family, then the rest. Undefined while they load. */
export function usePeople(): KnownPerson[] | undefined {
  const { data } = useRecords(profilesTable);
  return data && peopleOf(data);
}
