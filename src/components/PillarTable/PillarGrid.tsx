import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Pillar, PillarName } from '@/engine';
import type { Topic } from '@/explain/chart';

import { Card } from '../Card/Card';
import { Text } from '../Text/Text';
import { isList, type Row, ROWS, type TableLayout } from './layout';
import { PillarCell } from './PillarCell';
import { styles } from './PillarTable.styles';
import { type Frame, useRowFrames } from './useRowFrames';

interface PillarGridProps {
  columns: { name: PillarName; pillar: Pillar | null }[];
  layout: TableLayout;
  onExplain: (topic: Topic) => void;
}

/** Laid out column by column, so that a screen reader reads pillar by pillar. */
export function PillarGrid({ columns, layout, onExplain }: PillarGridProps): ReactElement {
  const { t } = useTranslation();
  const frameOf = useRowFrames(
    Math.max(...columns.map(({ pillar }) => pillar?.hiddenStems.length ?? 1)),
    layout.isCompact && layout.scale <= 1,
  );
  const framed = (row: Row, style: Frame['style']): Frame => {
    const frame = frameOf(row);
    return { ...frame, style: [frame.style, style] };
  };

  return (
    <Card flush style={styles.grid}>
      <View aria-hidden style={{ width: layout.labelWidth }}>
        <View {...frameOf('head')} />
        {ROWS.map((row) => (
          <View key={row} {...framed(row, isList(row) ? styles.listLabel : styles.label)}>
            <Text size="small" tone="secondary">
              {t(`terms.kind.${row}`)}
            </Text>
          </View>
        ))}
      </View>
      {columns.map(({ name, pillar }) => (
        <View
          key={name}
          role="group"
          aria-label={t(`terms.pillar.${name}`)}
          collapsable={false}
          style={[styles.column, name === 'day' && styles.dayColumn]}
        >
          <View {...framed('head', styles.single)}>
            <Text size="detail" tone="secondary" center role="heading">
              {t(`terms.pillar.${name}`)}
            </Text>
          </View>
          {ROWS.map((row) => (
            <PillarCell
              key={row}
              t={t}
              row={row}
              name={name}
              pillar={pillar}
              layout={layout}
              frame={framed(row, isList(row) ? styles.list : styles.single)}
              onExplain={onExplain}
            />
          ))}
        </View>
      ))}
    </Card>
  );
}
