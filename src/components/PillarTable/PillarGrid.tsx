import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../Card/Card';
import { Text } from '../Text/Text';
import type { PillarColumn } from './columns';
import { BRIEF_ROWS, isList, type PillarRow, type Row, ROWS, type TableLayout } from './layout';
import { PillarCell } from './PillarCell';
import { styles, tints } from './PillarTable.styles';
import { Spot } from './Spot';
import { type Frame, useRowFrames } from './useRowFrames';

interface PillarGridProps {
  columns: PillarColumn[];
  layout: TableLayout;
  onExplainRow?: (row: PillarRow) => void;
}

/** Laid out column by column, so that a screen reader reads pillar by pillar. */
export function PillarGrid({ columns, layout, onExplainRow }: PillarGridProps): ReactElement {
  const { t } = useTranslation();
  const frameOf = useRowFrames(
    Math.max(...columns.map(({ pillar }) => pillar?.hiddenStems.length ?? 1)),
    layout,
  );
  const framed = (row: Row, style: Frame['style']): Frame => {
    const frame = frameOf(row);
    return { ...frame, style: [frame.style, style] };
  };
  const single = layout.isBrief ? styles.briefSingle : styles.single;

  return (
    <Card flush style={styles.grid}>
      {!layout.isBrief && (
        <View style={{ width: layout.labelWidth }}>
          <View {...frameOf('head')} />
          {ROWS.map((row) => (
            <Spot
              key={row}
              onPress={onExplainRow && (() => onExplainRow(row))}
              {...framed(row, isList(row) ? styles.listLabel : styles.label)}
            >
              <Text size="small" tone="secondary">
                {t(`terms.kind.${row}`)}
              </Text>
            </Spot>
          ))}
        </View>
      )}
      {columns.map((column, index) => (
        <View
          key={index}
          role="group"
          aria-label={column.title}
          collapsable={false}
          style={[styles.column, column.tint && tints[column.tint]]}
        >
          <Spot
            onPress={column.onExplain && (() => column.onExplain?.({ kind: 'pillar' }))}
            {...framed('head', single)}
          >
            <Text size="detail" tone="secondary" center>
              {column.title}
            </Text>
          </Spot>
          {(layout.isBrief ? BRIEF_ROWS : ROWS).map((row) => (
            <PillarCell
              key={row}
              t={t}
              row={row}
              column={column}
              layout={layout}
              frame={framed(row, isList(row) ? styles.list : single)}
            />
          ))}
        </View>
      ))}
    </Card>
  );
}
