export { type Concern, concernOf, CONCERNS } from './concern';
export { type HelpLine, helpLines, referralText } from './referral';
