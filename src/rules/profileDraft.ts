import { limits } from '@/config';
import { type PlaceId, PLACES, type RepeatedHour, type TermSide, toLunar } from '@/engine';
import type { BirthData, Profile, ProfileFields } from '@/types/profile';
import { nameSchema, typedText } from '@/types/text';

import { type DateDraft, draftOf, emptyDraft, resolveDraft } from './dateDraft';
import type { Clock } from './typedTime';

export const TIME_KINDS = ['clock', 'doubleHour', 'unknown'] as const;

/** The profile form as far as it has been filled in. */
export interface ProfileDraft {
  name: string;
  gender?: Profile['gender'];
  date: DateDraft;
  timeKind: (typeof TIME_KINDS)[number];
  clock: Clock;
  /** The first hour of the 時辰 picked by name. */
  doubleHour?: number;
  placeId: PlaceId;
  trueSolarTime: boolean;
  termSide?: TermSide;
  repeatedHour?: RepeatedHour;
  lateZi?: Profile['lateZi'];
  group?: string;
  note?: string;
  isOwn?: boolean;
}

export interface DraftProblems {
  name?: 'empty' | 'tooLong';
  gender?: 'missing';
  date?: 'missing';
  time?: 'missing';
  solarTime?: 'needsCity' | 'needsMinute';
  group?: 'tooLong';
  note?: 'tooLong';
}

export interface DraftReview {
  problems: DraftProblems;
  /** Present once the date, time and place are whole, whatever the name and gender. */
  moment?: Omit<BirthData, 'gender'>;
  /** Present once there is no problem. */
  fields?: ProfileFields;
}

export function newDraft(placeId: PlaceId): ProfileDraft {
  return {
    name: '',
    date: emptyDraft(),
    timeKind: 'clock',
    clock: {},
    placeId,
    trueSolarTime: false,
  };
}

export function draftOfProfile(profile: Profile): ProfileDraft {
  const { placeId, birthHour } = profile;
  const date = draftOf(profile.birthSolar, profile.inputCalendar);
  const draft = { ...newDraft(placeId), ...profile, date };
  if (birthHour === null) return { ...draft, timeKind: 'unknown' };
  if (profile.byDoubleHour) return { ...draft, timeKind: 'doubleHour', doubleHour: birthHour };
  return { ...draft, clock: { hour: birthHour, minute: profile.birthMinute ?? undefined } };
}

function askedAbout({ date, timeKind, clock, doubleHour, placeId }: ProfileDraft): string {
  const { timeZone } = PLACES[placeId];
  return [resolveDraft(date).date, timeKind, clock.hour, clock.minute, doubleHour, timeZone].join();
}

/** An answer about one moment is dropped when the draft names another. */
export function editDraft(draft: ProfileDraft, changed: Partial<ProfileDraft>): ProfileDraft {
  const next = { ...draft, ...changed };
  if (askedAbout(next) === askedAbout(draft)) return next;
  return { ...next, termSide: undefined, repeatedHour: undefined, lateZi: undefined };
}

function solarTimeProblem(draft: ProfileDraft): DraftProblems['solarTime'] {
  if (draft.timeKind !== 'clock' || !draft.trueSolarTime) return undefined;
  if (PLACES[draft.placeId].longitude === undefined) return 'needsCity';
  return draft.clock.minute === undefined ? 'needsMinute' : undefined;
}

const groupSchema = typedText(limits.groupCharacters);
const noteSchema = typedText(limits.noteCharacters);

/** For text that may be left empty. */
function lengthProblem({ error }: ReturnType<typeof noteSchema.safeParse>): 'tooLong' | undefined {
  return error?.issues[0]?.message === 'tooLong' ? 'tooLong' : undefined;
}

export function reviewDraft(draft: ProfileDraft): DraftReview {
  const { gender, timeKind, clock, placeId, termSide, repeatedHour } = draft;
  const name = nameSchema.safeParse(draft.name);
  const group = groupSchema.safeParse(draft.group);
  const note = noteSchema.safeParse(draft.note);
  const { date } = resolveDraft(draft.date);
  const birthHour = { clock: clock.hour, doubleHour: draft.doubleHour, unknown: null }[timeKind];
  const problems: DraftProblems = {
    name: name.error?.issues[0]?.message as DraftProblems['name'],
    gender: gender ? undefined : 'missing',
    date: date ? undefined : 'missing',
    time: birthHour === undefined ? 'missing' : undefined,
    solarTime: solarTimeProblem(draft),
    group: lengthProblem(group),
    note: lengthProblem(note),
  };
  if (!date || birthHour === undefined || problems.solarTime) return { problems };

  const moment = {
    birthSolar: date,
    birthHour,
    birthMinute: timeKind === 'clock' ? (clock.minute ?? null) : null,
    byDoubleHour: timeKind === 'doubleHour',
    placeId,
    trueSolarTime: timeKind === 'clock' && draft.trueSolarTime,
    termSide,
    repeatedHour,
    lateZi: draft.lateZi,
  };
  if (!name.success || !gender || problems.group || problems.note) return { problems, moment };

  const entered = { name: name.data, gender, inputCalendar: draft.date.calendar };
  const filing = { group: group.data, note: note.data, isOwn: draft.isOwn || undefined };
  return { problems, moment, fields: { ...entered, ...filing, ...toLunar(date), ...moment } };
}
