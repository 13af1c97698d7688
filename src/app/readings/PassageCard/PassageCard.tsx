import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Passage } from '@/types/contract';

import { Card } from '@/components/Card/Card';
import { Paragraphs } from '../Paragraphs/Paragraphs';
import { Segmented } from '@/components/Segmented/Segmented';

const WORDINGS = ['pro', 'plain'] as const;

export interface PassageCardProps {
  title: string;
  passage: Passage;
}

/** One topic, in a practitioner's terms or in everyday words. */
export function PassageCard({ title, passage }: PassageCardProps): ReactElement {
  const { t } = useTranslation();
  const [wording, setWording] = useState<keyof Passage>('plain');

  return (
    <Card title={title}>
      <Segmented
        label={title}
        options={WORDINGS.map((value) => ({ value, label: t(`reading.wording.${value}`) }))}
        value={wording}
        onChange={setWording}
      />
      <Paragraphs text={passage[wording]} />
    </Card>
  );
}
