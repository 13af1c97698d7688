import { memo, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useCardWidth } from '@/components/Screen/pageWidth';
import { BAR_MAX_SCALE } from '@/components/ScreenBar/ScreenBar';
import { Segmented } from '@/components/Segmented/Segmented';
import { Stack } from '@/components/Stack/Stack';
import { AppScale, useTextScale } from '@/components/Text/textScale';
import { useTranslation } from '@/components/translation';

const VIEWS = ['natal', 'flows', 'elements'] as const;

export type ViewName = (typeof VIEWS)[number];

interface ViewTabsProps {
  value: ViewName;
  onChange: (view: ViewName) => void;
  /** One round button, at the right. */
  children: ReactNode;
}

/** What the three names and the button take, in points of unenlarged text. */
const LEAST_ROOM = 250;

/** They stay on screen, so they grow no more than the bar does, and keep to one row. */
export const ViewTabs = memo(function ViewTabs({
  value,
  onChange,
  children,
}: ViewTabsProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const scale = Math.min(useTextScale(), BAR_MAX_SCALE, useCardWidth() / LEAST_ROOM);

  return (
    <Stack row gap="tight">
      <Stack fill>
        <AppScale value={scale / fontScale}>
          <Segmented
            label={t('chart.views.label')}
            options={VIEWS.map((view) => ({ value: view, label: t(`chart.views.${view}`) }))}
            value={value}
            onChange={onChange}
          />
        </AppScale>
      </Stack>
      {children}
    </Stack>
  );
});
