import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { Notice } from '@/components/Notice/Notice';
import { Progress } from '../Progress/Progress';
import { Text } from '@/components/Text/Text';
import { generate } from '@/state/readings/generate';
import { useGeneration } from '@/state/readings/hooks';

import { errorText } from '../../errorText';
import type { PassOffer } from '../../routes';
import { CostNote } from './CostNote';
import { useRequest } from './useRequest';

interface GenerateCardProps {
  offer: PassOffer;
  intro: string;
  action: string;
  /** For writing again what is already there. */
  quiet?: boolean;
}

/** Asks for a reading or an analysis, and shows how the request is going. */
export function GenerateCard({ offer, intro, action, quiet }: GenerateCardProps): ReactElement {
  const { t } = useTranslation();
  const { isPending, startedAt, hasFailed, error } = useGeneration(offer.target.id);
  const start = useRequest({ ...offer, wanted: 'text' });

  return (
    <Card>
      <Text>{intro}</Text>
      <Notice kind="error">
        {hasFailed && (errorText(t, error) ?? t('reading.failure.unfinished'))}
      </Notice>
      {isPending ? (
        <Progress label={t('reading.writing')} startedAt={startedAt} />
      ) : (
        <Button
          kind={quiet ? 'outline' : 'primary'}
          label={hasFailed ? t('common.retry') : action}
          onPress={() => start(generate)}
        />
      )}
      <CostNote kind={offer.target.kind} id={offer.target.id} />
    </Card>
  );
}
