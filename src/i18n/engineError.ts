import type { EngineError } from '@/engine';

import type { Translate } from './instance';

export function engineErrorText(t: Translate, { code, details }: EngineError): string {
  const key: string = `errors.engine.${code}`;
  return t(key, { replace: details, defaultValue: code });
}
