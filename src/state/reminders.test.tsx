import { QueryClientProvider } from '@tanstack/react-query';
import { notificationsModule, phone } from '@test/notifications';
import { ownDate } from '@test/ownDates';
import { renderHook, waitFor } from '@testing-library/react-native';

import { translator } from '@/i18n/instance';
import { deviceStorage } from '@/services/storage';

import { importBackup, makeBackup, openBackup } from './backup';
import { createQueryClient, DatabaseContext, openDatabase } from './database';
import { changeOwnDate } from './ownDates';
import { useReminderTrouble, useReminderUpkeep } from './reminders';

function keepUp(db) {
  const client = createQueryClient(db);
  const wrapper = ({ children }) => (
    <DatabaseContext value={db}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </DatabaseContext>
  );
  return renderHook(
    () => {
      useReminderUpkeep(translator('en'));
      return useReminderTrouble();
    },
    { wrapper },
  ).result;
}

test('an imported backup asks for permission, and schedules its reminders', async () => {
  const db = await openDatabase(deviceStorage);
  await changeOwnDate(db, { id: 'mum', fields: ownDate() });
  const text = await makeBackup(db, new Date());
  await changeOwnDate(db, { id: 'mum', fields: null });
  keepUp(db);

  await importBackup(db, await openBackup({ size: text.length, text: async () => text }));

  await waitFor(() => expect(phone.scheduled.size).toBeGreaterThan(0));
  expect(phone.timesAsked).toBe(1);
});

test('a schedule that the phone fails is reported, until the next change fills it', async () => {
  const db = await openDatabase(deviceStorage);
  const trouble = keepUp(db);
  jest
    .spyOn(notificationsModule, 'scheduleNotificationAsync')
    .mockRejectedValueOnce(new Error('no'));

  await changeOwnDate(db, { id: 'mum', fields: ownDate() });
  await waitFor(() => expect(trouble.current).toBe('failed'));
  await changeOwnDate(db, { id: 'dad', fields: ownDate() });
  await waitFor(() => expect(trouble.current).toBeNull());
});
