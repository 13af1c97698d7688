import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Offstage } from '@/components/Offstage/Offstage';

import { Missing } from '../Missing';
import { ProfileForm } from '../profiles';
import type { RouteProps } from '../routes';
import { ChartPage } from './ChartPage';
import { useChartAhead } from './useChartAhead';

/**
 * A profile's chart, or with no profile the form for a new one. A complete form has its chart
 * drawn out of sight, so that saving has only to show it.
 */
export function ChartScreen({ route }: RouteProps<'Chart'>): ReactElement {
  const profileId = route.params?.profileId;
  const isNew = profileId === undefined;
  const { charted, drawAhead } = useChartAhead(profileId);

  return (
    <>
      {isNew && <ProfileForm onComplete={drawAhead} />}
      {charted ? (
        <Offstage away={isNew} style={StyleSheet.absoluteFill}>
          <ChartPage {...charted} />
        </Offstage>
      ) : (
        !isNew && <Missing record={charted} />
      )}
    </>
  );
}
