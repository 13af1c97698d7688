import type { Judgement } from '@/engine';

import type { ExplainedProps } from '../explained';

export interface JudgedProps extends ExplainedProps {
  judgement: Judgement;
}
