import type { ReactElement } from 'react';

import { Card } from '@/components/Card/Card';
import { GlyphRun } from '@/components/GlyphRun/GlyphRun';
import { Stack } from '@/components/Stack/Stack';
import { Text } from '@/components/Text/Text';
import { useTranslation } from '@/components/translation';
import { chartRelations, isHarmony } from '@/engine';

import { CardHeading } from '../CardHeading/CardHeading';
import { styles } from '../Chart.styles';
import type { ExplainedProps } from '../explained';
import { Tile } from './Tile/Tile';

export function RelationsCard({ chart, onExplain }: ExplainedProps): ReactElement {
  const { t } = useTranslation();
  const relations = chartRelations(chart);

  return (
    <Card flush>
      <CardHeading
        title={t('chart.relations.title')}
        onPress={() => onExplain({ kind: 'heading', heading: 'relation' })}
      />
      <Stack wrap gap="tight" style={styles.inset}>
        {relations.length === 0 && (
          <Text tone="secondary" style={styles.shrink}>
            {t('chart.relations.none')}
          </Text>
        )}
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
