import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Pillar, PillarName } from '@/engine';
import type { Topic } from '@/i18n/chart';
import { tokens } from '@/tokens';

import { Card } from '../Card/Card';
import { Text } from '../Text/Text';
import { type Row, ROWS, type TableLayout } from './layout';
import { PillarCell } from './PillarCell';
import { ITEM_HEIGHT, styles } from './PillarTable.styles';

interface PillarGridProps {
  columns: { name: PillarName; pillar: Pillar | null }[];
  layout: TableLayout;
  onExplain: (topic: Topic) => void;
}

const RULED: readonly Row[] = ['tenGod', 'hiddenStem', 'lifeStage', 'spirit'];
const LISTS: readonly Row[] = ['hiddenStem', 'spirit'];
const GLYPH_HEIGHT = 60;
const LIST_PADDING = 10;

/**
 * Laid out column by column, so that a screen reader reads pillar by pillar. The rows are kept
 * level by hand: each starts at its usual height, and grows to its tallest cell.
 */
export function PillarGrid({ columns, layout, onExplain }: PillarGridProps): ReactElement {
  const { t } = useTranslation();
  const isAsDesigned = layout.isCompact && layout.scale <= 1;
  const mostHidden = Math.max(...columns.map(({ pillar }) => pillar?.hiddenStems.length ?? 1));
  const [heights, setHeights] = useState<Partial<Record<Row, number>>>({
    head: 36,
    stem: GLYPH_HEIGHT,
    branch: GLYPH_HEIGHT,
    hiddenStem: mostHidden * ITEM_HEIGHT + LIST_PADDING,
  });

  function cell(row: Row, content: ReactNode): ReactElement {
    const minHeight = heights[row] ?? tokens.size.touch;
    const grow = (height: number): void =>
      setHeights((now) =>
        height > (now[row] ?? tokens.size.touch) ? { ...now, [row]: height } : now,
      );

    return (
      <View key={row} style={RULED.includes(row) && styles.ruled}>
        <View
          style={[{ minHeight }, LISTS.includes(row) ? styles.list : styles.single]}
          onLayout={
            row === 'spirit' || isAsDesigned
              ? undefined
              : ({ nativeEvent }) => {
                  if (nativeEvent.layout.height > minHeight + 0.5) grow(nativeEvent.layout.height);
                }
          }
        >
          {content}
        </View>
      </View>
    );
  }

  return (
    <Card flush style={styles.grid}>
      <View aria-hidden style={{ width: layout.labelWidth }}>
        {cell('head', null)}
        {ROWS.map((row) =>
          cell(
            row,
            <View style={[LISTS.includes(row) && styles.item, styles.label]}>
              <Text size="small" tone="secondary">
                {t(`terms.kind.${row}`)}
              </Text>
            </View>,
          ),
        )}
      </View>
      {columns.map(({ name, pillar }) => (
        <View
          key={name}
          role="group"
          aria-label={t(`terms.pillar.${name}`)}
          collapsable={false}
          style={[styles.column, name === 'day' && styles.dayColumn]}
        >
          {cell(
            'head',
            <Text size="detail" tone="secondary" center role="heading">
              {t(`terms.pillar.${name}`)}
            </Text>,
          )}
          {ROWS.map((row) =>
            cell(
              row,
              <PillarCell
                row={row}
                name={name}
                pillar={pillar}
                layout={layout}
                onExplain={onExplain}
              />,
            ),
          )}
        </View>
      ))}
    </Card>
  );
}
