import { NATURES, type Spirit, spiritNature } from '@/engine';

/** Stars in the order in which they are shown: the favourable ones first. */
export function byNature(spirits: readonly Spirit[]): Spirit[] {
  return NATURES.flatMap((nature) => spirits.filter((spirit) => spiritNature(spirit) === nature));
}
