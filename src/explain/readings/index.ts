export { explainGround, groundName } from './grounds';
export { suggestPairQuestions, suggestQuestions } from './suggestions';
