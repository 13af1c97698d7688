import type { ReactElement } from 'react';

import { Card } from '@/components/Card/Card';
import { Field } from '@/components/Field/Field';
import { ListRow } from '@/components/ListRow/ListRow';
import { Segmented } from '@/components/Segmented/Segmented';
import { SwitchRow } from '@/components/SwitchRow/SwitchRow';
import { useTranslation } from '@/components/translation';
import { REGIONS } from '@/engine';
import { weekdayInFull } from '@/i18n/calendar';
import type { Settings } from '@/types/settings';

import { useAppNavigation } from '../routes';

interface CalendarSettingsProps {
  settings: Settings;
  onChange: (changed: Partial<Settings>) => void;
}

const FIRST_WEEKDAYS = [0, 1];

export function CalendarSettings({ settings, onChange }: CalendarSettingsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <>
      <Card title={t('settings.festivals')}>
        {REGIONS.map((region) => (
          <SwitchRow
            key={region}
            label={t(`holidays.region.${region}.switch.label`)}
            detail={t(`holidays.region.${region}.switch.detail`)}
            value={settings[`show${region}`]}
            onChange={(isOn) => onChange({ [`show${region}`]: isOn, hasChosenRegions: true })}
          />
        ))}
        <SwitchRow
          label={t('reminders.remindWorshipDays.label')}
          detail={t('reminders.remindWorshipDays.detail')}
          value={settings.showWorship}
          onChange={(showWorship) => onChange({ showWorship })}
        />
        <Field label={t('calendar.firstWeekday')}>
          <Segmented
            label={t('calendar.firstWeekday')}
            options={FIRST_WEEKDAYS.map((day) => ({
              value: `${day}`,
              label: weekdayInFull(t, day),
            }))}
            value={`${settings.firstWeekday}`}
            onChange={(day) => onChange({ firstWeekday: Number(day) })}
          />
        </Field>
      </Card>
      <Card flush>
        <ListRow
          title={t('ownDates.title')}
          detail={t('ownDates.summary')}
          onPress={() => navigation.navigate('OwnDates')}
        />
        <ListRow
          title={t('reminders.title')}
          detail={t('reminders.summary')}
          onPress={() => navigation.navigate('Reminders')}
        />
      </Card>
    </>
  );
}
