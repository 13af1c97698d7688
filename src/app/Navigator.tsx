import { DarkTheme, type InitialState, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { keysOf } from '@/engine';
import { tokens } from '@/tokens';

import { chartScreens } from './chart';
import { dateScreens } from './dates';
import { dayScreens } from './day';
import { goodDayScreens } from './goodDays';
import { Guarded } from './Guarded';
import { linking } from './linking';
import { NotFoundScreen } from './Missing';
import { profileScreens } from './profiles';
import { readingScreens } from './readings';
import type { Routes, StackScreens } from './routes';
import { settingsScreens } from './settings';
import { Tabs } from './Tabs';
import { toolScreens } from './tools';

const Stack = createNativeStackNavigator<Routes>();

const SCREENS: StackScreens = {
  Tabs,
  NotFound: NotFoundScreen,
  ...dayScreens,
  ...dateScreens,
  ...goodDayScreens,
  ...profileScreens,
  ...chartScreens,
  ...toolScreens,
  ...readingScreens,
  ...settingsScreens,
};

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: tokens.color.accent, background: tokens.color.page },
};

export interface NavigatorProps {
  /** Where to open, in place of the Calendar. */
  initialState?: InitialState;
}

export function Navigator({ initialState }: NavigatorProps): ReactElement {
  const { t } = useTranslation();

  return (
    <NavigationContainer
      theme={THEME}
      linking={linking}
      initialState={initialState}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <Guarded>{children}</Guarded>}
      >
        {keysOf(SCREENS).map((name) => (
          <Stack.Screen key={name} name={name} component={SCREENS[name] as ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
