import type { Subject } from '../../../findings/subject';
import { isArea, type Question, type Topic } from '../../../questions';
import type { Answer } from './answer';
import { areaAnswer, stepForAge } from './areas';
import {
  elementsAnswer,
  luckAnswer,
  overviewAnswer,
  personalityAnswer,
  taiSuiAnswer,
} from './chart';

export function personAnswer(subject: Subject, topic: Topic, question: Question): Answer {
  const { angles } = question;
  const isOfLife = angles.includes('lifelong') && angles.includes('best');
  if (topic === 'luck' || (topic === 'fortune' && isOfLife)) return luckAnswer(subject, question);
  if (isArea(topic)) {
    const answer = areaAnswer(subject, topic, question);
    return { ...answer, step: stepForAge(subject, topic) ?? answer.step };
  }
  if (topic === 'taiSui') return taiSuiAnswer(subject, question);
  if (topic === 'elements') return elementsAnswer(subject, question);
  return topic === 'personality'
    ? personalityAnswer(subject, question)
    : overviewAnswer(subject, question);
}
