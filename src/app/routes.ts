import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { Activity, IsoDate } from '@/engine';
import type { PairChoice } from '@/types/reading';

/** The two profiles and the type are given only for a pairing that is not stored yet. */
export interface PassOffer extends Partial<PairChoice> {
  targetId: string;
  /** What the user was refused, which goes ahead once the pass is bought. */
  wanted?: 'text' | 'answer';
}

/** The screens of the stack, and what each is opened with. */
export type Routes = {
  Tabs: undefined;
  DayDetail: { date: IsoDate };
  Chart: { profileId: string };
  NewProfile: undefined;
  EditProfile: { profileId: string };
  Divination: undefined;
  SolarTerms: undefined;
  GoodDays: { activity?: Activity; from?: IsoDate } | undefined;
  Party: undefined;
  TaiSui: undefined;
  Converter: undefined;
  OwnDates: undefined;
  NewOwnDate: { date?: IsoDate } | undefined;
  EditOwnDate: { dateId: string };
  Reminders: undefined;
  Settings: undefined;
  Privacy: undefined;
  Credits: undefined;
  Reading: { profileId: string };
  PairingSetup: { profileId: string } | undefined;
  PairingResult: { pairingId: string };
  PairingHistory: undefined;
  Paywall: PassOffer | undefined;
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** The stacked screens of one flow. */
export type StackScreens = { [Name in keyof Routes]?: ComponentType<RouteProps<Name>> };

export const useAppNavigation = useNavigation<NativeStackNavigationProp<Routes>>;
