import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card/Card';
import { DayFact } from './DayFact/DayFact';
import { Stack } from '@/components/Stack/Stack';
import { type DayAlmanac, keysOf } from '@/engine';
import { clashName, wordList } from '@/i18n/almanac';

/** A day's clash, spirits and directions. */
export function DayOmens({ almanac }: { almanac: DayAlmanac }): ReactElement {
  const { t } = useTranslation();
  const { evilDirection, luckySpirits, balefulSpirits, directions } = almanac;
  const lucky = luckySpirits.map((spirit) => t(`almanac.luckySpirit.${spirit}`));
  const baleful = balefulSpirits.map((spirit) => t(`almanac.balefulSpirit.${spirit}`));

  return (
    <>
      <Card>
        <Stack wrap>
          <DayFact label={t('calendar.clash')} value={clashName(t, almanac)} />

          <DayFact
            label={t('calendar.evilDirection')}
            value={t(`almanac.evilDirection.${evilDirection}`)}
          />
        </Stack>
        <DayFact label={t('calendar.luckySpirits')} value={wordList(t, lucky)} />
        <DayFact label={t('calendar.balefulSpirits')} value={wordList(t, baleful)} />
      </Card>
      <Card title={t('calendar.directionsTitle')}>
        <Stack wrap>
          {keysOf(directions).map((god) => (
            <DayFact
              key={god}
              label={t(`calendar.directions.${god}`)}
              value={t(`almanac.direction.${directions[god]}`)}
            />
          ))}
        </Stack>
      </Card>
    </>
  );
}
