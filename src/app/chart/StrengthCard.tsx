import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button/Button';
import { ElementBars } from '@/components/ElementBars/ElementBars';
import { FoldCard } from '@/components/FoldCard/FoldCard';
import { Notice } from '@/components/Notice/Notice';
import { Text } from '@/components/Text/Text';
import { strengthReason } from '@/i18n/chart';

import type { ExplainedProps } from './useExplanation';

export function StrengthCard({ chart, onExplain }: ExplainedProps): ReactElement {
  const { t } = useTranslation();
  const structure = t(`terms.structure.${chart.structure}`);
  const verdict = `${t(`terms.strength.${chart.dayMasterStrength}`)} · ${structure}`;

  return (
    <FoldCard
      title={t('chart.strength.title')}
      summary={chart.isProvisional ? t('chart.strength.provisional', { verdict }) : verdict}
    >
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
