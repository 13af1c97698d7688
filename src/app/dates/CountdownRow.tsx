import type { ReactElement } from 'react';

import { EventRow, type EventRowProps } from '@/components/EventRow/EventRow';
import { Icon, type IconName } from '@/components/Icon/Icon';
import { useIsCramped } from '@/components/Screen/pageWidth';
import { Text } from '@/components/Text/Text';
import { detailsText } from '@/i18n/ownDates';
import type { OwnDate } from '@/types/ownDate';

export const KIND_ICONS: Record<OwnDate['kind'], IconName> = {
  birthday: 'gift-outline',
  memorial: 'flower-outline',
  other: 'bookmark-outline',
};

interface CountdownRowProps extends Omit<EventRowProps, 'start' | 'end'> {
  icon: IconName;
  countdown?: string;
}

/** On a cramped page the countdown joins the detail, and leaves the title its room. */
export function CountdownRow({ icon, countdown, detail, ...row }: CountdownRowProps): ReactElement {
  const isCramped = useIsCramped();

  return (
    <EventRow
      {...row}
      start={<Icon name={icon} size={18} />}
      detail={detailsText(isCramped && countdown, detail)}
      end={
        countdown !== undefined &&
        !isCramped && (
          <Text size="detail" tone="secondary">
            {countdown}
          </Text>
        )
      }
    />
  );
}
