import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { IsoDate } from '@/engine';

/** The screens of the stack, and what each is opened with. */
export type Routes = {
  Tabs: undefined;
  DayDetail: { date: IsoDate };
  ProfileForm: { profileId: string } | undefined;
  Chart: { profileId: string };
  Divination: undefined;
  SolarTerms: undefined;
  GoodDays: undefined;
  Converter: undefined;
  Settings: undefined;
  Privacy: undefined;
  Credits: undefined;
  Reading: { profileId: string };
  PairingSetup: { profileId: string } | undefined;
  PairingResult: { pairingId: string };
  PairingHistory: undefined;
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** The stacked screens of one flow. */
export type StackScreens = { [Name in keyof Routes]?: ComponentType<RouteProps<Name>> };

export const useAppNavigation = useNavigation<NativeStackNavigationProp<Routes>>;
