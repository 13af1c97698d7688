import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { Flow } from '@/engine';
import { languageOf } from '@/i18n/instance';
import { tokens } from '@/tokens';

import { GlyphRun } from '@/components/GlyphRun/GlyphRun';
import { useCardWidth } from '@/components/Screen/pageWidth';
import { Tap } from '@/components/Tap/Tap';
import { Text } from '@/components/Text/Text';
import { useTextScale } from '@/components/Text/textScale';
import { styles } from './FlowStrip.styles';

export interface FlowStripProps<Item extends Flow> {
  title: string;
  items: readonly Item[];
  /** The two lines over an item's pillar. */
  captions: (item: Item) => [string, string];
  /** The index of the item that holds today, or -1. */
  present: number;
  selected?: number;
  onSelect?: (index: number) => void;
}

const ITEM_WIDTH = { han: 60, latin: 106 };

/** Luck periods, years or months in a row that scrolls, each with its pillar and ten gods. */
export function FlowStrip<Item extends Flow>({
  title,
  items,
  captions,
  present,
  selected,
  onSelect,
}: FlowStripProps<Item>): ReactElement {
  const { t } = useTranslation();
  const strip = useRef<ScrollView>(null);
  const width = ITEM_WIDTH[languageOf(t) === 'en' ? 'latin' : 'han'] * useTextScale();
  const toCentre = (useCardWidth() - width) / 2;
  const opensAt = Math.max(0, (selected ?? present) * (width + tokens.space.tight) - toCentre);

  return (
    <View role={onSelect ? 'radiogroup' : 'group'} aria-label={title} style={styles.section}>
      <Text size="detail" tone="secondary">
        {title}
      </Text>
      <ScrollView
        ref={strip}
        horizontal
        tabIndex={0}
        contentContainerStyle={styles.strip}
        onContentSizeChange={() => strip.current?.scrollTo({ x: opensAt, animated: false })}
      >
        {items.map((item, index) => {
          const [caption, detail] = captions(item);
          const style = [
            styles.item,
            { width },
            index === present && styles.present,
            index === selected && styles.selected,
          ];
          const content = (
            <>
              <Text size="detail" bold center>
                {caption}
              </Text>
              <Text size="small" center>
                {detail}
              </Text>
              <GlyphRun characters={[item.stem, item.branch]} />
              <Text size="small" center>
                {t(`terms.tenGod.${item.tenGod}`)}
              </Text>
              <Text size="small" center>
                {t(`terms.tenGod.${item.branchTenGod}`)}
              </Text>
              {index === present && (
                <Text size="small" bold center tone="onAccent" style={styles.now}>
                  {t('chart.luck.now')}
                </Text>
              )}
            </>
          );
          return onSelect ? (
            <Tap
              key={index}
              role="radio"
              aria-checked={index === selected}
              onPress={() => onSelect(index)}
              style={style}
            >
              {content}
            </Tap>
          ) : (
            <View key={index} accessible style={style}>
              {content}
            </View>
          );
        })}
      </ScrollView>
    </View>
  );
}
