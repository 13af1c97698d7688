import type { ReactElement } from 'react';

import { Card } from '@/components/Card/Card';
import { LiveText } from '@/components/LiveText/LiveText';
import { Notice } from '@/components/Notice/Notice';
import { Segmented, type SegmentedProps } from '@/components/Segmented/Segmented';
import { useTranslation } from '@/components/translation';
import { examineBirth } from '@/engine';
import { noteText } from '@/explain/chart';
import { type BirthData, birthOf } from '@/types/profile';

import type { FormProps } from './form';

interface BirthChecksProps extends Pick<FormProps, 'onChange'> {
  moment: Omit<BirthData, 'gender'>;
  /** The card stands last on the page, which must bring it into view. */
  onAppear: () => void;
}

/** Says what will be done to the time, and asks what the time alone cannot settle. */
export function BirthChecks({ moment, onChange, onAppear }: BirthChecksProps): ReactElement | null {
  const { t } = useTranslation();
  // Gender bears on none of this, and may not be chosen yet.
  const { notes, asksRepeatedHour, asksLateZi, termEdge } = examineBirth(
    birthOf({ ...moment, gender: 'M' }),
  );
  if (notes.length === 0 && !termEdge && !asksLateZi) return null;

  return (
    <Card onLayout={onAppear}>
      {notes.map((note) => (
        <LiveText key={note.kind}>{noteText(t, note).full}</LiveText>
      ))}
      {asksRepeatedHour && (
        <Question
          label={t('profile.repeatedHour.question')}
          options={(['first', 'second'] as const).map((value) => ({
            value,
            label: t(`profile.repeatedHour.${value}`),
          }))}
          value={moment.repeatedHour}
          onChange={(repeatedHour) => onChange({ repeatedHour })}
        />
      )}
      {termEdge && (
        <>
          <Question
            label={t('profile.termEdge.question', {
              term: t(`cycle.solarTerm.${termEdge.term}`),
              time: termEdge.time,
            })}
            options={(['before', 'after'] as const).map((value) => ({
              value,
              label: t(`profile.termEdge.${value}`),
            }))}
            value={moment.termSide}
            onChange={(termSide) => onChange({ termSide })}
          />
          <Notice>{!moment.termSide && t('profile.termEdge.both')}</Notice>
        </>
      )}
      {asksLateZi && (
        <>
          <LiveText bold>{t('profile.lateZiSchool.question')}</LiveText>
          <Segmented
            label={t('profile.lateZiSchool.question')}
            options={(['nextDay', 'sameDay'] as const).map((value) => ({
              value,
              label: t(`profile.lateZiSchool.${value}`),
            }))}
            value={moment.lateZi ?? 'nextDay'}
            onChange={(lateZi) => onChange({ lateZi })}
          />
          <Notice>{t('profile.lateZiSchool.hint')}</Notice>
        </>
      )}
    </Card>
  );
}

interface QuestionProps<Answer> extends Omit<SegmentedProps<Answer>, 'onChange'> {
  onChange: (answer: Answer | undefined) => void;
}

function Question<Answer extends string>({
  label,
  options,
  value,
  onChange,
}: QuestionProps<Answer>): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <LiveText bold>{label}</LiveText>
      <Segmented<Answer | 'unsure'>
        label={label}
        options={[...options, { value: 'unsure', label: t('profile.notSure') }]}
        value={value ?? 'unsure'}
        onChange={(answer) => onChange(answer === 'unsure' ? undefined : answer)}
      />
    </>
  );
}
