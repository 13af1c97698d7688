import type { ReactElement } from 'react';

import { Card } from '@/components/Card/Card';
import { useIsCramped } from '@/components/Screen/pageWidth';
import { Stack } from '@/components/Stack/Stack';
import { Text } from '@/components/Text/Text';
import { useTranslation } from '@/components/translation';
import { scoreBand, USUAL_SCORES } from '@/engine';

import { ScoreGauge } from '../ScoreGauge/ScoreGauge';
import { styles } from './Pairing.styles';

export function ScoreCard({ score }: { score: number }): ReactElement {
  const { t } = useTranslation();
  const isCramped = useIsCramped();

  return (
    <Card style={isCramped ? styles.scoreAbove : styles.scoreBeside}>
      <ScoreGauge score={score} label={t('pairing.scoreOutOf', { score })} />
      <Stack fill={!isCramped} gap="none">
        <Text size="heading" bold center={isCramped}>
          {t(`pairing.bands.${scoreBand(score)}`)}
        </Text>
        <Text size="detail" tone="secondary" center={isCramped}>
          {t('pairing.usual', { ...USUAL_SCORES })}
        </Text>
      </Stack>
    </Card>
  );
}
