import type { ReactElement } from 'react';

import { Card } from '@/components/Card/Card';
import { FoldCard } from '@/components/FoldCard/FoldCard';
import { HexagramFigure } from './HexagramFigure/HexagramFigure';
import { Stack } from '@/components/Stack/Stack';
import { Text } from '@/components/Text/Text';
import { useTranslation } from '@/components/translation';
import type { Divination, Hexagram, LinePosition } from '@/engine';

export function DivinationResult({
  hexagram,
  changingLine,
  changed,
  nuclear,
  subject,
  matter,
  bearing,
}: Divination): ReactElement {
  const { t } = useTranslation();
  const line = t(`hexagrams.line.at${changingLine}.name`);

  return (
    <>
      <Card title={t('tools.divination.hexagram')}>
        <HexagramReading hexagram={hexagram} marked={changingLine} />
      </Card>
      <Card
        title={t('common.labelled', { label: t('tools.divination.changingLine'), value: line })}
      >
        <Text>{t(`hexagrams.line.at${changingLine}.meaning`)}</Text>
      </Card>
      <Card title={t('tools.divination.changed')}>
        <HexagramReading hexagram={changed} marked={changingLine} />
      </Card>
      <FoldCard title={t('tools.divination.nuclear')}>
        <HexagramReading hexagram={nuclear} />
      </FoldCard>
      <FoldCard title={t('tools.divination.bearing')}>
        <Text>
          {t('tools.divination.roles', {
            subject: t(`hexagrams.trigram.${subject}.name`),
            matter: t(`hexagrams.trigram.${matter}.name`),
          })}
        </Text>
        <Text>{t(`hexagrams.bearing.${bearing}`)}</Text>
      </FoldCard>
    </>
  );
}

interface HexagramReadingProps {
  hexagram: Hexagram;
  marked?: LinePosition;
}

function HexagramReading({ hexagram, marked }: HexagramReadingProps): ReactElement {
  const { t } = useTranslation();
  const { name, number, upper, lower, lines } = hexagram;
  const trigrams = (as: 'name' | 'image'): { upper: string; lower: string } => ({
    upper: t(`hexagrams.trigram.${upper}.${as}`),
    lower: t(`hexagrams.trigram.${lower}.${as}`),
  });
  const title = upper === lower ? 'doubledTitle' : 'title';

  return (
    <>
      <Stack row>
        <HexagramFigure lines={lines} marked={marked} />
        <Stack fill gap="tight">
          <Text size="title" bold>
            {t(`hexagrams.${title}`, { name: t(`hexagrams.name.${name}`), ...trigrams('image') })}
          </Text>
          <Text size="detail" tone="secondary">
            {t('hexagrams.makeUp', { number, ...trigrams('name') })}
          </Text>
        </Stack>
      </Stack>
      <Text>{t(`hexagrams.meaning.${name}`)}</Text>
    </>
  );
}
