import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip/Chip';
import { Notice } from '@/components/Notice/Notice';
import { Sheet } from '@/components/Sheet/Sheet';
import { Stack } from '@/components/Stack/Stack';
import { Text } from '@/components/Text/Text';
import type { ChartCandidate, ChartNote } from '@/engine';
import { noteText } from '@/explain/chart';
import { lunarDateText } from '@/i18n/dates';
import type { Profile } from '@/types/profile';

import { styles } from './Chart.styles';

interface ChartNotesProps {
  profile: Profile;
  chart: ChartCandidate;
}

/** A changed time or a doubt is spelled out. The conventions are chips that open their reason. */
const AS_CHIPS: readonly ChartNote['kind'][] = [
  'beforeSpring',
  'afterSpring',
  'lateNight',
  'previousDay',
  'termChosen',
];

/** The lunar birthday, and why the chart may differ from what its owner expects. */
export function ChartNotes({ profile, chart }: ChartNotesProps): ReactElement {
  const { t } = useTranslation();

  const [opened, setOpened] = useState<{ short: string; full: string }>();
  const notes = chart.notes.map((note) => ({
    ...noteText(t, note),
    isChip: AS_CHIPS.includes(note.kind),
  }));
  const lunar = {
    short: t('common.date.lunarIs', { date: lunarDateText(t, profile) }),
    full: t('chart.lunarBirthday'),
  };

  return (
    <>
      <Stack wrap gap="none" style={styles.chips}>
        <Chip label={lunar.short} onPress={() => setOpened(lunar)} />
        {notes.map(
          (note) =>
            note.isChip && (
              <Chip key={note.short} label={note.short} onPress={() => setOpened(note)} />
            ),
        )}
      </Stack>
      {notes.map((note) => !note.isChip && <Notice key={note.short}>{note.full}</Notice>)}
      {opened && (
        <Sheet title={opened.short} onClose={() => setOpened(undefined)}>
          <Text>{opened.full}</Text>
        </Sheet>
      )}
    </>
  );
}
