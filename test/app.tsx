import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import {
  act,
  fireEvent,
  getDefaultNormalizer,
  render,
  screen,
} from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';

import { App } from '@/app/App';
import { deviceStorage } from '@/services/storage';
import { openDatabase } from '@/state/database';

const wait = setTimeout;
const tidy = getDefaultNormalizer();

/** The tab navigator sets state again 32 ms after it shows a tab. */
const tabBarSettled = () => act(() => new Promise((resolve) => wait(resolve, 40)));

/** The device's records, to seed before `openApp` or to inspect after it. */
export const storedData = () => openDatabase(deviceStorage);

/** Launches the whole app in English, on the Calendar or on a stacked screen. */
export async function openApp(name, params) {
  const routes = [{ name: 'Tabs' }, ...(name ? [{ name, params }] : [])];
  render(<App initialState={{ routes }} />);
  await screen.findAllByRole('heading');
  await tabBarSettled();
}

/** Makes a query read text without the invisible joiners that keep a name on one line. */
export const AS_SEEN = { normalizer: (drawn) => tidy(drawn.replaceAll('\u2060', '')) };

export async function press(name, role = 'button') {
  const target = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(target));
}

export async function openTab(name) {
  await act(async () => fireEvent.press(screen.getAllByText(name).at(-1)));
  await tabBarSettled();
}

/** Picks from one of the app's own lists, searching first where the list is long. */
export async function choose(field, option, search) {
  await press(new RegExp(`^${field}:`));
  if (search) fireEvent.changeText(screen.getByPlaceholderText(search), option);
  await press(option, 'radio');
}

/** Answers the phone's date or time picker with a UTC instant, and returns what it was given. */
export async function pickWithSystem(field, instant) {
  await press(new RegExp(`^${field}:`));
  const isAndroid = Platform.OS === 'android';
  const props = isAndroid
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType('DateTimePicker').props;
  await act(async () => props.onValueChange({}, new Date(instant)));
  if (!isAndroid) await press('OK');
  return props;
}

/** Drags a row of a list leftward. It ends in a release, or by a scroll taking the touch. */
export async function swipeRow({ place = 0, by = 80, isTaken = false } = {}) {
  const row = screen.UNSAFE_getAllByType(SwipeRow)[place].instance;
  const gesture = { dx: -by, dy: 0, vx: 0 };
  await act(async () => {
    row.handlePanResponderMove({}, gesture);
    if (isTaken) row.handlePanResponderEnd({}, gesture);
    else row.handlePanResponderRelease({}, gesture);
  });
}
