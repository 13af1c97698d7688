import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card/Card';
import { GlyphRun } from '@/components/GlyphRun/GlyphRun';
import { Stack } from '@/components/Stack/Stack';
import { Text } from '@/components/Text/Text';
import { Tile } from './Tile/Tile';
import { chartRelations, isHarmony } from '@/engine';

import type { ExplainedProps } from './explained';

export function RelationsCard({ chart, onExplain }: ExplainedProps): ReactElement {
  const { t } = useTranslation();
  const relations = chartRelations(chart);

  return (
    <Card title={t('chart.relations.title')}>
      {relations.length === 0 && <Text tone="secondary">{t('chart.relations.none')}</Text>}
      <Stack wrap gap="tight">
        {relations.map((relation, index) => (
          <Tile key={index} onPress={() => onExplain({ kind: 'relation', relation })}>
            <GlyphRun characters={relation.members.map(({ character }) => character)} />
            <Text size="detail" center tone={isHarmony(relation.kind) ? 'good' : 'caution'}>
              {t(`terms.relation.${relation.kind}`)}
            </Text>
            <Text size="small" center tone="secondary">
              {relation.members
                .map(({ label }) => t(`terms.pillar.${label}`))
                .join(t('common.separator'))}
            </Text>
          </Tile>
        ))}
      </Stack>
    </Card>
  );
}
