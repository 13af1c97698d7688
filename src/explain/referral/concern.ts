import { ABUSE } from './abuse';
import { HARMLESS } from './harmless';
import { SELF_HARM } from './selfHarm';

export const CONCERNS = ['selfHarm', 'abuse'] as const;
export type Concern = (typeof CONCERNS)[number];

const SIGNS: Record<Concern, readonly RegExp[]> = { selfHarm: SELF_HARM, abuse: ABUSE };

/** Whether a message speaks of suicide, self-harm or abuse, the writer's own or another's. */
export function concernOf(message: string): Concern | undefined {
  const typed = message
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .replace(/ (?=[\u4e00-\u9fff])/g, '');
  const text = HARMLESS.reduce((rest, figure) => rest.replace(figure, '_'), typed);
  return CONCERNS.find((concern) => SIGNS[concern].some((sign) => sign.test(text)));
}
