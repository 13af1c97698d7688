import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import {
  type Branch,
  elementOf,
  NATURES,
  type Pillar,
  type PillarName,
  spiritNature,
  type Stem,
} from '@/engine';
import type { Topic } from '@/explain/chart';
import { pinyinOf, spelled } from '@/i18n/dates';
import type { Translate } from '@/i18n/instance';
import { tokens } from '@/tokens';

import { Glyph } from '../Glyph/Glyph';
import { NaturePill } from '../NaturePill/NaturePill';
import { Tap } from '../Tap/Tap';
import { Text } from '../Text/Text';
import { inked } from '../Text/Text.styles';
import { fitPill, isList, type ROWS, type TableLayout } from './layout';
import { styles } from './PillarTable.styles';
import type { Frame } from './useRowFrames';

interface PillarCellProps {
  /** Handed down, since the hook costs more than the rest of a cell. */
  t: Translate;
  row: (typeof ROWS)[number];
  name: PillarName;
  pillar: Pillar | null;
  layout: TableLayout;
  frame: Frame;
  onExplain: (topic: Topic) => void;
}

const GLYPH_SIZE = 40;
const GLYPH_MAX_SCALE = 1.25;

const ROOM_FOR_DETAIL = { han: 50, latin: 80 };

/** Every English ten god takes two lines, so that hidden stems stay level across the pillars. */
const twoLines = (name: string): string => `${name} \u00A0`.split(' ').slice(0, 2).join('\n');

export function PillarCell({
  t,
  row,
  name,
  pillar,
  layout,
  frame,
  onExplain,
}: PillarCellProps): ReactElement {
  const { room, isLatin } = layout;
  const size = room < ROOM_FOR_DETAIL[isLatin ? 'latin' : 'han'] ? 'small' : 'detail';
  if (!pillar) return <UnknownCell t={t} row={row} frame={frame} />;

  function tappable(topic: Topic, value: string, content?: ReactNode): ReactElement {
    const label = `${t(`terms.pillar.${name}`)} ${t(`terms.kind.${row}`)}`;
    return (
      <Tap
        key={value}
        aria-label={t('common.labelled', { label, value })}
        onPress={() => onExplain(topic)}
        {...(isList(row) ? { style: styles.item } : frame)}
      >
        {content ?? (
          <Text size={size} center bold={row === 'tenGod' && name === 'day'}>
            {value}
          </Text>
        )}
      </Tap>
    );
  }

  switch (row) {
    case 'tenGod':
      return tappable({ kind: row, pillar: name }, t(`terms.tenGod.${pillar.tenGod}`));
    case 'stem':
    case 'branch':
      return tappable(
        { kind: row, pillar: name },
        `${spelled(t, pillar[row])} ${t(`cycle.element.${elementOf(pillar[row])}`)}`,
        <LargeGlyph t={t} character={pillar[row]} hasSideNote={layout.isCompact} />,
      );
    case 'hiddenStem':
      return (
        <View {...frame}>
          {pillar.hiddenStems.map(({ stem, tenGod }) =>
            tappable(
              { kind: row, pillar: name, stem },
              `${spelled(t, stem)} ${t(`terms.tenGod.${tenGod}`)}`,
              <Text size="small" tone="secondary" center>
                <Glyph character={stem} size={size} />
                {isLatin ? ` ${pinyinOf(t, stem)}\n` : size === 'detail' && ' '}
                <Text size={size}>
                  {isLatin ? twoLines(t(`terms.tenGod.${tenGod}`)) : t(`terms.tenGod.${tenGod}`)}
                </Text>
              </Text>,
            ),
          )}
        </View>
      );
    case 'lifeStage':
    case 'selfSeat':
      return tappable({ kind: row, pillar: name }, t(`terms.lifeStage.${pillar[row]}`));
    case 'voidPair':
      return tappable(
        { kind: row, pillar: name },
        spelled(t, ...pillar.voidPair),
        <>
          <Text size={size}>{pillar.voidPair.join('')}</Text>
          {isLatin && (
            <Text size="small" tone="secondary" center>
              {pinyinOf(t, ...pillar.voidPair)}
            </Text>
          )}
        </>,
      );
    case 'nayin':
      return tappable({ kind: row, pillar: name }, t(`terms.nayin.${pillar.nayin}`));
    case 'spirit':
      return (
        <View {...frame}>
          {NATURES.flatMap((nature) =>
            pillar.spirits
              .filter((spirit) => spiritNature(spirit) === nature)
              .map((spirit) => {
                const label = t(`terms.spirit.${spirit}`);
                return tappable(
                  { kind: row, pillar: name, spirit },
                  label + t('common.separator') + t(`terms.nature.${nature}`),
                  <NaturePill nature={nature} {...fitPill(label, layout)} />,
                );
              }),
          )}
        </View>
      );
  }
}

function LargeGlyph({
  t,
  character,
  hasSideNote,
}: {
  t: Translate;
  character: Stem | Branch;
  hasSideNote: boolean;
}): ReactElement {
  const element = elementOf(character);
  const pinyin = pinyinOf(t, character);

  return (
    <View style={[styles.glyph, !hasSideNote && styles.captioned]}>
      <Glyph serif character={character} size={GLYPH_SIZE} maxScale={GLYPH_MAX_SCALE} />
      {pinyin !== undefined && (
        <Text size="small" style={styles.underGlyph}>
          {pinyin}
        </Text>
      )}
      <Text
        size="small"
        style={[
          inked(tokens.element[element]),
          hasSideNote ? styles.sideNote : !pinyin && styles.underGlyph,
        ]}
      >
        {t(`cycle.element.${element}`)}
      </Text>
    </View>
  );
}

function UnknownCell({
  t,
  row,
  frame,
}: Pick<PillarCellProps, 't' | 'row' | 'frame'>): ReactElement {
  if (row !== 'stem' && row !== 'branch') return <View {...frame} />;

  return (
    <View
      {...frame}
      accessible
      role="img"
      aria-label={t('profile.hourUnknown')}
      aria-hidden={row === 'branch'}
    >
      <Text serif center size={GLYPH_SIZE} maxScale={1} tone="secondary">
        —
      </Text>
    </View>
  );
}
