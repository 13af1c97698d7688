import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card/Card';
import { NaturePill } from '@/components/NaturePill/NaturePill';
import { Tap } from '@/components/Tap/Tap';
import { Text } from '@/components/Text/Text';
import { dayMarks } from '@/engine';
import { factorNature } from '@/explain/almanac';
import { clashDetail, clashName } from '@/i18n/almanac';

import type { DayCardProps } from './explained';
import { TiePill } from './TiePill';
import { useFamilyTies } from './useFamilyTies';
import { Word } from './Word/Word';
import { styles } from './Word/Word.styles';

const NAMED = { atFirst: 6, more: 30 };

/** Whom a day clashes with, how it stands to the family, and its marks. */
export function DayClash({ almanac, onExplain }: DayCardProps): ReactElement {
  const { t } = useTranslation();
  const tied = useFamilyTies(almanac.date);
  const [named, setNamed] = useState(NAMED.atFirst);

  return (
    <Card style={styles.card}>
      <Word onPress={() => onExplain({ heading: 'clash' })}>
        <Text bold>{clashName(t, almanac)}</Text> {clashDetail(t, almanac)}
      </Word>
      <View style={styles.words}>
        {tied.slice(0, named).map((person) => (
          <Tap key={person.id} onPress={() => onExplain({ person })} style={styles.target}>
            <TiePill person={person} />
          </Tap>
        ))}
        {tied.length > named && (
          <Word size="detail" tone="accentText" onPress={() => setNamed(named + NAMED.more)}>
            {t('almanac.day.others', { number: tied.length - named })}
          </Word>
        )}
        {dayMarks(almanac.date).map((mark) => (
          <Tap key={mark} onPress={() => onExplain({ mark })} style={styles.target}>
            <NaturePill nature={factorNature(mark)} label={t(`almanac.factor.${mark}`)} />
          </Tap>
        ))}
      </View>
    </Card>
  );
}
