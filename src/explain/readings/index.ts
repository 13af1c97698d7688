export {
  GLOSSARY,
  holdsTerm,
  pillarsWith,
  type Term,
  termMeaning,
  termName,
  termTopic,
} from './glossary';
export { explainGround, groundName } from './grounds';
export { suggestPairQuestions, suggestQuestions } from './suggestions';
