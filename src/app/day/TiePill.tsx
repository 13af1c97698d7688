import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NaturePill } from '@/components/NaturePill/NaturePill';
import { factorNature, type TiedPerson } from '@/explain/almanac';

export function TiePill({ person }: { person: TiedPerson }): ReactElement {
  const { t } = useTranslation();
  const [tie] = person.ties;
  return (
    <NaturePill
      nature={factorNature(tie)}
      label={`${person.name} · ${t(`almanac.factor.${tie}`)}`}
    />
  );
}
