import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { Notice } from '@/components/Notice/Notice';
import { Progress } from '../Progress/Progress';
import { Text } from '@/components/Text/Text';
import { generate } from '@/state/readings/generate';
import { useGeneration } from '@/state/readings/hooks';
import type { Target } from '@/types/target';

import { errorText } from '../../errorText';
import { CostNote } from './CostNote';
import { useRequest } from './useRequest';

interface GenerateCardProps {
  target: Target;
  intro: string;
  action: string;
  /** For writing again what is already there. */
  quiet?: boolean;
}

/** Asks for a reading or an analysis, and shows how the request is going. */
export function GenerateCard({ target, intro, action, quiet }: GenerateCardProps): ReactElement {
  const { t } = useTranslation();
  const { isPending, startedAt, hasFailed, error } = useGeneration(target.id);
  const start = useRequest(target, 'text');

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
      <CostNote kind={target.kind} id={target.id} />
    </Card>
  );
}
