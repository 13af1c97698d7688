import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Bubble } from '../Bubble/Bubble';
import { Card } from '@/components/Card/Card';
import { Paragraphs } from '../Paragraphs/Paragraphs';
import { Stack } from '@/components/Stack/Stack';
import { Text } from '@/components/Text/Text';
import type { Message } from '@/types/reading';

import { byline } from '../wording';

/** Plain words come first, as they do on a reading's cards. */
const ANSWER_PARTS = ['plain', 'pro'] as const;

/** Memoised, since the thread is drawn again as a question is typed. */
export const MessageView = memo(function MessageView({
  message,
}: {
  message: Message;
}): ReactElement {
  const { t } = useTranslation();
  if (message.role === 'user') return <Bubble text={message.text} />;

  return (
    <Card>
      {ANSWER_PARTS.map((wording) => (
        <Stack key={wording} gap="tight">
          <Text size="detail" bold tone="accentText">
            {t(`reading.wording.${wording}`)}
          </Text>
          <Paragraphs text={message[wording]} />
        </Stack>
      ))}
      <Text size="small" tone="secondary">
        {byline(t, message.writer, message.createdAt)}
      </Text>
    </Card>
  );
});
