import { memo, type ReactElement, type ReactNode } from 'react';

import { Card } from '@/components/Card/Card';
import { byNature } from '@/components/NaturePill/byNature';
import { NaturePill } from '@/components/NaturePill/NaturePill';
import { Stack } from '@/components/Stack/Stack';
import { Tap } from '@/components/Tap/Tap';
import { Text } from '@/components/Text/Text';
import { useTranslation } from '@/components/translation';
import { effectNature, elementOf, type FlowJudgement, spiritNature } from '@/engine';
import { effectSeats } from '@/explain/chart';

import { CardHeading } from '../CardHeading/CardHeading';
import { styles } from '../Chart.styles';
import type { ExplainedProps } from '../explained';
import { EffectRow } from './EffectRow/EffectRow';

interface FlowCardProps extends Pick<ExplainedProps, 'onExplain'> {
  flow: FlowJudgement;
  title: string;
  /** Rows to stand before the flow's own. */
  children?: ReactNode;
}

const TONE_NATURES = { good: 'auspicious', even: 'neutral', demanding: 'inauspicious' } as const;

/** What one flow does to the chart. */
export const FlowCard = memo(function FlowCard({
  flow,
  title,
  onExplain,
  children,
}: FlowCardProps): ReactElement {
  const { t } = useTranslation();
  const { favour, effects, spirits } = flow;
  const elements =
    favour &&
    (['stem', 'branch'] as const).map((part) =>
      t('chart.flows.favour', {
        part: t(`terms.kind.${part}`),
        element: t(`cycle.element.${elementOf(flow[part])}`),
        favour: t(`terms.favour.${favour[part]}`),
      }),
    );

  return (
    <Card flush role="group" aria-label={title}>
      <CardHeading
        title={title}
        detail={elements?.join(' · ') ?? t('chart.flows.doubtful')}
        onPress={() => onExplain({ kind: 'flow', flow })}
      >
        {favour && (
          <NaturePill nature={TONE_NATURES[favour.tone]} label={t(`terms.tone.${favour.tone}`)} />
        )}
      </CardHeading>
      {children}
      {effects.map((effect, index) => (
        <EffectRow
          key={index}
          characters={effect.characters}
          name={t(`terms.relation.${effect.kind}`)}
          nature={effectNature(effect)}
          detail={
            effectSeats(t, effect) + (effect.completesSet ? ` · ${t('chart.flows.completes')}` : '')
          }
          onPress={() => onExplain({ kind: 'effect', effect })}
        />
      ))}
      {effects.length === 0 && (
        <Text size="detail" tone="secondary" style={styles.inset}>
          {t('chart.flows.quiet')}
        </Text>
      )}
      <Stack wrap gap="none" style={[styles.inset, styles.pills]}>
        <Tap
          onPress={() => onExplain({ kind: 'heading', heading: 'flowStars' })}
          style={styles.target}
        >
          <Text size="detail" tone="secondary">
            {t(spirits.length > 0 ? 'chart.flows.stars' : 'chart.flows.noStars')}
          </Text>
        </Tap>
        {byNature(spirits).map((spirit) => (
          <Tap
            key={spirit}
            onPress={() => onExplain({ kind: 'spirit', pillar: flow, spirit })}
            style={styles.target}
          >
            <NaturePill nature={spiritNature(spirit)} label={t(`terms.spirit.${spirit}`)} />
          </Tap>
        ))}
      </Stack>
    </Card>
  );
});
