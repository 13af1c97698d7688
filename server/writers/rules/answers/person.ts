import type { Subject } from '../../../findings/subject';
import { isArea, type Question, type Topic } from '../../../questions';
import type { Answer } from './answer';
import { areaAnswer } from './areas';
import {
  elementsAnswer,
  luckAnswer,
  overviewAnswer,
  personalityAnswer,
  taiSuiAnswer,
} from './chart';

export function personAnswer(subject: Subject, topic: Topic, question: Question): Answer {
  const { times, angles } = question;
  const isOfLife =
    times.ages !== undefined || (angles.includes('lifelong') && angles.includes('best'));
  if (topic === 'luck' || (topic === 'fortune' && isOfLife)) return luckAnswer(subject, question);
  if (isArea(topic)) return areaAnswer(subject, topic, question);
  if (topic === 'taiSui') return taiSuiAnswer(subject, question);
  if (topic === 'elements') return elementsAnswer(subject, question);
  return topic === 'personality' ? personalityAnswer(subject, question) : overviewAnswer(subject);
}
