import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useToday } from './today';

afterEach(() => jest.useRealTimers());

test('today turns at midnight, and on return to the app', () => {
  jest.useFakeTimers({ now: new Date(2026, 11, 31, 23, 59) });
  const { result } = renderHook(useToday);
  expect(result.current).toBe('2026-12-31');

  act(() => jest.advanceTimersByTime(60_000));
  expect(result.current).toBe('2027-01-01');

  jest.setSystemTime(new Date(2027, 0, 5, 8));
  act(() => AppState.addEventListener.mock.lastCall[1]('active'));
  expect(result.current).toBe('2027-01-05');
});
