import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { DateEntry } from '@/components/DateEntry/DateEntry';
import { Screen } from '@/components/Screen/Screen';
import { useTranslation } from '@/components/translation';
import { dateParts } from '@/engine';
import { draftOf, resolveDraft } from '@/rules/dateDraft';
import { useToday } from '@/state/today';

import type { RouteProps } from '../routes';

export function ConverterScreen({ navigation }: RouteProps<'Converter'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [draft, setDraft] = useState(() => draftOf(today));
  const { date } = resolveDraft(draft);

  return (
    <Screen title={t('tools.converter.title')}>
      <Card>
        <DateEntry
          label={t('tools.converter.date')}
          value={draft}
          onChange={setDraft}
          startYear={dateParts(today).year}
        />
      </Card>
      {date && (
        <Button
          kind="outline"
          label={t('tools.converter.openDay')}
          onPress={() => navigation.navigate('DayDetail', { date })}
        />
      )}
    </Screen>
  );
}
