import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { Notice } from '@/components/Notice/Notice';
import { Progress } from '@/components/Progress/Progress';
import { Stack } from '@/components/Stack/Stack';
import { Text } from '@/components/Text/Text';
import { limits } from '@/config';
import { useAnswering, useLastMessages, useThread } from '@/state/readings/hooks';
import { usePass } from '@/state/store/hooks';

import { type PassOffer, useAppNavigation } from '../../routes';
import { PassBadge } from '../store/PassBadge';
import { MessageView } from './MessageView';

const PAGE = 10;

interface ThreadProps {
  offer: PassOffer;
  isWritten: boolean;
  onResize: () => void;
  onShowEarlier: () => void;
}

export function Thread({
  offer,
  isWritten,
  onResize,
  onShowEarlier,
}: ThreadProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id } = offer.target;
  const [most, setMost] = useState(PAGE);
  const length = useThread(id)?.length ?? 0;
  const messages = useLastMessages(id, most);
  const { isPending, startedAt } = useAnswering(id);
  const { hasPass, daysLeft } = usePass(id);
  if (!isWritten && length === 0) return null;

  return (
    <Stack onLayout={onResize}>
      <Card title={t('reading.thread.title')}>
        {daysLeft ? (
          <Stack wrap>
            <PassBadge targetId={id} />
            <Button
              kind="plain"
              label={t('store.pass.extend')}
              onPress={() => navigation.navigate('Paywall', offer)}
            />
          </Stack>
        ) : (
          <Text>{t(hasPass ? 'reading.thread.expired' : 'reading.thread.needsPass')}</Text>
        )}
        <Notice>
          {isWritten
            ? t('reading.sent.question', { most: limits.messagesSent })
            : t('reading.thread.history')}
        </Notice>
      </Card>
      {length > most && (
        <Button
          kind="plain"
          label={t('reading.thread.earlier')}
          onPress={() => {
            onShowEarlier();
            setMost(most + PAGE * 2);
          }}
        />
      )}
      {messages?.map((message) => (
        <MessageView key={message.id} message={message} />
      ))}
      {isPending && (
        <Card>
          <Progress label={t('reading.thread.answering')} startedAt={startedAt} />
        </Card>
      )}
    </Stack>
  );
}
