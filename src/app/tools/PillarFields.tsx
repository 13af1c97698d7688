import type { ReactElement } from 'react';

import { Select } from '@/components/Select/Select';
import { Stack } from '@/components/Stack/Stack';
import { TextBox } from '@/components/TextBox/TextBox';
import { useTranslation } from '@/components/translation';
import { fittingHours, fittingMonths, ganzhiText, PILLAR_NAMES, SIXTY } from '@/engine';
import { pinyinOf } from '@/i18n/dates';
import { splitPillars, withPillar } from '@/rules/typedPillars';

interface PillarFieldsProps {
  value: string;
  onChange: (value: string) => void;
}

const LONGEST_TYPED = 40;

/** Four pillars, typed or picked. The lists offer only the months and hours that fit. */
export function PillarFields({ value, onChange }: PillarFieldsProps): ReactElement {
  const { t } = useTranslation();
  const texts = splitPillars(value);
  const [year, , day] = texts.map((text) => SIXTY.find((pillar) => ganzhiText(pillar) === text));
  const offered = {
    year: SIXTY,
    month: year ? fittingMonths(year) : SIXTY,
    day: SIXTY,
    hour: day ? fittingHours(day) : SIXTY,
  };

  return (
    <>
      <TextBox
        label={t('tools.findBirths.pillars')}
        placeholder={t('tools.findBirths.hint')}
        maxLength={LONGEST_TYPED}
        value={value}
        onChangeText={onChange}
      />
      <Stack wrap gap="tight">
        {PILLAR_NAMES.map((name, place) => (
          <Select
            key={name}
            label={t(`terms.pillar.${name}`)}
            options={offered[name].map((pillar) => ({
              value: ganzhiText(pillar),
              label: ganzhiText(pillar),
              detail: pinyinOf(t, pillar.stem, pillar.branch),
            }))}
            cellWidth={88}
            value={texts[place]}
            onChange={(pillar) => onChange(withPillar(value, place, pillar))}
          />
        ))}
      </Stack>
    </>
  );
}
