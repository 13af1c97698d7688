import type { DraftProblems, ProfileDraft } from '@/rules/profileDraft';

/** What each part of the profile form is given. */
export interface FormProps {
  draft: ProfileDraft;
  problems: DraftProblems;
  onChange: (changed: Partial<ProfileDraft>) => void;
}
