export {
  GLOSSARY,
  holdsTerm,
  pillarsWith,
  type Term,
  termMeaning,
  termName,
  termTopic,
} from './glossary';
export { groundName } from './groundName';
export { explainGround } from './grounds';
export { suggestPairQuestions, suggestQuestions } from './suggestions';
