import { useDeskPass } from '../../../api/passes';
import { joinFacts } from '../../../locales';

/** Whose pass a form is about, and which. */
export function usePassCaption(membershipId: string): string {
  const pass = useDeskPass(membershipId).data;
  return joinFacts([pass?.memberName, pass?.name]);
}
