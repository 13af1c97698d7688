import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button/Button';
import { ElementBars } from './ElementBars/ElementBars';
import { FoldCard } from '@/components/FoldCard/FoldCard';
import { Notice } from '@/components/Notice/Notice';
import { Text } from '@/components/Text/Text';
import { strengthReason, strengthSummary } from '@/explain/chart';

import type { ExplainedProps } from './explained';

export function StrengthCard({ chart, onExplain }: ExplainedProps): ReactElement {
  const { t } = useTranslation();
  const structure = t(`terms.structure.${chart.structure}`);

  return (
    <FoldCard title={t('chart.strength.title')} summary={strengthSummary(t, chart)}>
      <ElementBars shares={chart.elementStrength} />
      <Text>{strengthReason(t, chart)}</Text>
      <Notice>
        {chart.following &&
          t('chart.strength.following', { structure: t(`terms.structure.${chart.following}`) })}
      </Notice>
      <Button
        kind="plain"
        label={t('chart.strength.whyStructure', { structure })}
        onPress={() => onExplain({ kind: 'structure' })}
      />
    </FoldCard>
  );
}
