import type { ReactElement } from 'react';

import { useTranslation } from '@/components/translation';
import { type Birth, birthYears, type Branch, taiSuiRelations } from '@/engine';

import type { ExplainedProps } from '../explained';
import { EffectRow } from './EffectRow/EffectRow';

interface TaiSuiRowsProps extends Pick<ExplainedProps, 'onExplain'> {
  birth: Birth;
  /** The branch of the year. */
  branch: Branch;
}

/** Whether the person meets the year's 太歲. A person with two animals has a row for each. */
export function TaiSuiRows({ birth, branch, onExplain }: TaiSuiRowsProps): ReactElement[] {
  const { t } = useTranslation();
  const years = birthYears({ birth });

  return years.map(({ pillar, animal, by }) => {
    const relations = taiSuiRelations(pillar.branch, branch);
    const names = relations.map((relation) => t(`almanac.taiSui.name.${relation}`));
    const title = names.join(t('common.separator')) || t('almanac.taiSui.clear');
    const context = t(years.length > 1 ? `almanac.taiSui.by.${by}` : 'almanac.taiSui.animal', {
      animal: t(`cycle.animal.${animal}`),
    });
    const meanings = relations.map((relation) => t(`almanac.taiSui.meaning.${relation}`));
    const meaning = [...meanings, t('almanac.taiSui.about')].join('\n\n');
    return (
      <EffectRow
        key={by}
        characters={[pillar.branch, branch]}
        name={title}
        nature={relations.length > 0 ? 'inauspicious' : 'neutral'}
        detail={context}
        onPress={() => onExplain({ title, context, meaning })}
      />
    );
  });
}
