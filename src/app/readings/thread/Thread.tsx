import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent } from 'react-native';

import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { Notice } from '@/components/Notice/Notice';
import { Progress } from '../Progress/Progress';
import { Stack } from '@/components/Stack/Stack';
import { Text } from '@/components/Text/Text';
import { limits } from '@/config';
import { useAnswering, useLastMessages, useThread } from '@/state/readings/hooks';
import { usePass } from '@/state/purchases/hooks';
import type { Target } from '@/types/target';

import { useAppNavigation } from '../../routes';
import { PassBadge } from '../../purchases/PassBadge';
import { MessageView } from './MessageView';

const PAGE = 10;

interface ThreadProps {
  target: Target;
  isWritten: boolean;
  /** Where on the page the latest question, or the wait for its answer, begins. */
  onLatestAt: (y: number) => void;
  onShowEarlier: () => void;
}

export function Thread({
  target,
  isWritten,
  onLatestAt,
  onShowEarlier,
}: ThreadProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id } = target;
  const [most, setMost] = useState(PAGE);
  const length = useThread(id)?.length ?? 0;
  const messages = useLastMessages(id, most);
  const { isPending, startedAt } = useAnswering(id);
  const { hasPass, daysLeft } = usePass(id);
  const top = useRef(0);
  if (!isWritten && length === 0) return null;

  const onLatest = ({ nativeEvent }: LayoutChangeEvent): void =>
    onLatestAt(top.current + nativeEvent.layout.y);
  const latest = messages?.[messages.length - 2];

  return (
    <Stack onLayout={({ nativeEvent }) => (top.current = nativeEvent.layout.y)}>
      <Card title={t('reading.thread.title')}>
        {daysLeft ? (
          <Stack wrap>
            <PassBadge targetId={id} />
            <Button
              kind="plain"
              label={t('purchases.pass.extend')}
              onPress={() => navigation.navigate('Paywall', { targetId: target.id })}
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
        <Stack key={message.id} onLayout={message === latest ? onLatest : undefined}>
          <MessageView message={message} />
        </Stack>
      ))}
      {isPending && (
        <Card onLayout={onLatest}>
          <Progress label={t('reading.thread.answering')} startedAt={startedAt} />
        </Card>
      )}
    </Stack>
  );
}
