import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button/Button';
import { LockedBox } from '../LockedBox/LockedBox';
import { Notice } from '@/components/Notice/Notice';
import { BAR_MAX_SCALE } from '@/components/ScreenBar/ScreenBar';
import { Stack } from '@/components/Stack/Stack';
import { TextBox } from '@/components/TextBox/TextBox';
import { limits } from '@/config';
import { useChange } from '@/state/database';
import { ask, saveDraft } from '@/state/readings/followups';
import { useAnswering, useThread } from '@/state/readings/hooks';
import { usePass } from '@/state/purchases/hooks';
import { questionSchema } from '@/types/contract';
import { countCharacters } from '@/types/text';
import type { Target } from '@/types/target';

import { errorText } from '../../errorText';
import { useAppNavigation } from '../../routes';
import { useRequest } from '../text/useRequest';
import { styles } from './Composer.styles';

/** Far past any question that can be sent. It keeps a pasted book out of the stored draft. */
const LONGEST_DRAFT = 10_000;

interface ComposerProps {
  target: Target;
  onAsk: () => void;
}

/** The follow-up input, which is locked without an active pass. */
export function Composer({ target, onAsk }: ComposerProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const thread = useThread(target.id);
  const { daysLeft } = usePass(target.id);
  if (!thread || daysLeft === undefined) return null;

  return daysLeft > 0 ? (
    // Each answer lengthens the thread, which starts a fresh box.
    <QuestionBox key={thread.length} target={target} draft={thread.draft} onAsk={onAsk} />
  ) : (
    <LockedBox
      label={t('reading.thread.locked')}
      onPress={() => navigation.navigate('Paywall', { targetId: target.id, wanted: 'answer' })}
    />
  );
}

function QuestionBox({ target, draft, onAsk }: ComposerProps & { draft: string }): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(draft);
  const saving = useChange((db, typed: string) => saveDraft(db, target.id, typed));
  const { isPending, error } = useAnswering(target.id);
  const start = useRequest(target, 'answer');
  const { data: question, error: fault } = questionSchema.safeParse(text);
  const tooLong =
    fault?.issues[0]?.message === 'tooLong' &&
    t('reading.thread.tooLong', {
      most: limits.questionCharacters,
      length: countCharacters(text.trim()),
    });

  function send(): void {
    if (!question) return;
    Keyboard.dismiss();
    onAsk();
    start((session, asking) => ask(session, asking, question));
  }

  return (
    <>
      <Notice kind="error">{tooLong || errorText(t, error ?? saving.error)}</Notice>
      <Stack row>
        <TextBox
          multiline
          label={t('reading.thread.question')}
          placeholder={t('reading.thread.question')}
          maxLength={LONGEST_DRAFT}
          readOnly={isPending}
          value={text}
          onChangeText={(typed) => {
            setText(typed);
            saving.mutate(typed);
          }}
          style={styles.box}
        />
        <Stack style={styles.send}>
          <Button
            label={t(error ? 'common.retry' : 'reading.thread.send')}
            maxScale={BAR_MAX_SCALE}
            disabled={!question || isPending}
            onPress={send}
          />
        </Stack>
      </Stack>
    </>
  );
}
