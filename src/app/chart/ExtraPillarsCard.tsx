import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card/Card';
import { GlyphRun } from '@/components/GlyphRun/GlyphRun';
import { Stack } from '@/components/Stack/Stack';
import { Text } from '@/components/Text/Text';
import { Tile } from './Tile/Tile';
import { EXTRA_PILLARS } from '@/engine';

import type { ExplainedProps } from './explained';

export function ExtraPillarsCard({ chart, onExplain }: ExplainedProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card>
      <Stack wrap gap="tight">
        {EXTRA_PILLARS.map((name) => {
          const pillar = chart.extraPillars[name];
          return (
            <Tile key={name} onPress={() => onExplain({ kind: 'extraPillar', name })}>
              {pillar ? (
                <GlyphRun characters={[pillar.stem, pillar.branch]} />
              ) : (
                <Text size="title" tone="secondary">
                  —
                </Text>
              )}
              <Text size="detail" center>
                {t(`terms.extraPillar.${name}`)}
              </Text>
            </Tile>
          );
        })}
      </Stack>
    </Card>
  );
}
