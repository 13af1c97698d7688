import type { ReactElement } from 'react';

import { GlyphRun } from '@/components/GlyphRun/GlyphRun';
import { Icon } from '@/components/Icon/Icon';
import { NATURE_TONES } from '@/components/NaturePill/NaturePill';
import { View } from '@/components/primitives';
import { Tap } from '@/components/Tap/Tap';
import { Text } from '@/components/Text/Text';
import type { Branch, Nature, Stem } from '@/engine';

import { styles } from './EffectRow.styles';

export interface EffectRowProps {
  characters: readonly (Stem | Branch)[];
  name: string;
  nature: Nature;
  /** The pillars that it joins. */
  detail: string;
  onPress: () => void;
}

export function EffectRow({
  characters,
  name,
  nature,
  detail,
  onPress,
}: EffectRowProps): ReactElement {
  return (
    <Tap onPress={onPress} style={styles.row}>
      <View style={styles.glyphs}>
        <GlyphRun characters={characters} size="title" maxScale={1.2} />
      </View>
      <View style={styles.words}>
        <Text tone={NATURE_TONES[nature]} style={styles.part}>
          {name}
        </Text>
        <Text size="detail" tone="secondary" style={styles.part}>
          {detail}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} />
    </Tap>
  );
}
