import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip/Chip';
import { IconButton } from '@/components/IconButton/IconButton';
import { ListRow } from '@/components/ListRow/ListRow';
import { Stack } from '@/components/Stack/Stack';
import { useIsOutdated } from '@/state/readings/hooks';
import type { Pairing } from '@/types/reading';

import { PassBadge } from '../../purchases/PassBadge';
import { bothNames, dayText } from '../wording';

interface PairingRowProps {
  pairing: Pairing;
  deleteLabel: string;
  onOpen: () => void;
  onDelete: () => void;
}

export function PairingRow({
  pairing,
  deleteLabel,
  onOpen,
  onDelete,
}: PairingRowProps): ReactElement {
  const { t } = useTranslation();
  const { id, type, profileSnapshot, result, createdAt } = pairing;
  const isOutdated = useIsOutdated(pairing);

  return (
    <Stack row gap="none">
      <Stack fill>
        <ListRow
          title={bothNames(t, profileSnapshot)}
          detail={`${t(`pairing.types.${type}`)} · ${dayText(t, createdAt)}`}
          end={false}
          onPress={onOpen}
        >
          <Stack wrap gap="tight">
            <Chip
              label={
                result ? t('pairing.points', { score: result.score }) : t('pairing.unfinished')
              }
            />
            {isOutdated && <Chip tone="caution" label={t('pairing.outdated')} />}
            <PassBadge targetId={id} />
          </Stack>
        </ListRow>
      </Stack>
      <IconButton quiet icon="trash-outline" label={deleteLabel} onPress={onDelete} />
    </Stack>
  );
}
