import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Branch, Stem } from '@/engine';
import { pinyinOf } from '@/i18n/dates';

import { Glyph } from '../Glyph/Glyph';
import { Text } from '../Text/Text';
import { styles } from './GlyphRun.styles';

export interface GlyphRunProps {
  characters: readonly (Stem | Branch)[];
}

const SIZE = 24;

/** A few stems or branches side by side, over their pinyin in English. */
export function GlyphRun({ characters }: GlyphRunProps): ReactElement {
  const { t } = useTranslation();
  const pinyin = pinyinOf(t, ...characters);

  return (
    <View style={styles.run}>
      <Text size={SIZE} center>
        {characters.map((character, index) => (
          <Glyph key={index} serif size={SIZE} character={character} />
        ))}
      </Text>
      {pinyin !== undefined && (
        <Text size="small" center>
          {pinyin}
        </Text>
      )}
    </View>
  );
}
