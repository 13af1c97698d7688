import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PassageCard } from '../PassageCard/PassageCard';
import { useRecord } from '@/state/database';
import { useReading } from '@/state/readings/hooks';
import { profilesTable } from '@/state/tables';
import type { Target } from '@/types/target';

import { Missing } from '../../Missing';
import type { RouteProps } from '../../routes';
import { GenerateCard } from '../text/GenerateCard';
import { Labels } from '../text/Labels';
import { TextPage } from '../text/TextPage';

export function ReadingScreen({ route }: RouteProps<'Reading'>): ReactElement {
  const { t } = useTranslation();
  const { profileId } = route.params;
  const { data: profile } = useRecord(profilesTable, profileId);
  const reading = useReading(profileId);
  if (!profile) return <Missing record={profile} />;
  if (reading === undefined) return <Missing record={reading} />;
  const target: Target = { kind: 'profile', id: profileId };

  return (
    <TextPage
      key={profileId}
      title={t('reading.title')}
      subtitle={profile.name}
      target={target}
      isWritten={reading !== null}
    >
      <Labels target={target} written={reading} />
      {reading?.aspects.map(({ key, ...passage }) => (
        <PassageCard key={key} title={t(`reading.aspects.${key}`)} passage={passage} />
      ))}
      <GenerateCard
        target={target}
        quiet={reading !== null}
        intro={t(reading ? 'reading.againIntro' : 'reading.intro')}
        action={t(reading ? 'reading.again' : 'reading.generate')}
      />
    </TextPage>
  );
}
