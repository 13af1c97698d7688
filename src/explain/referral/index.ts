export { type Concern, concernOf, CONCERNS } from './concern';
export { helpLines, referralText } from './referral';
