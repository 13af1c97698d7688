import type { Settings } from '../settings';
import type { Writer } from './writer';

export function chooseWriter(_settings: Settings): Writer | undefined {
  return undefined;
}
