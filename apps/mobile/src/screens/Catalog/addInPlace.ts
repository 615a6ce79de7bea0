import type { ClassType, PassType } from '../../api/catalog';
import { createHandBack, type HandBack } from '../../forms';
import { useBackWhenSaved, useNav } from '../../navigation';

export const newClassType = createHandBack<ClassType>();
export const newPassType = createHandBack<PassType>();

/** A class picker's `onAdd`. */
export function useAddClassTypeInPlace(): (name: string) => Promise<string> {
  const nav = useNav();
  return async (name) => {
    const added = newClassType.next();
    nav.go('ClassTypeForm', { name: name || undefined });
    return (await added).id;
  };
}

/** Starts as a session pass, which every picker at the desk offers. */
export function useAddPassTypeInPlace(): (name: string) => Promise<PassType> {
  const nav = useNav();
  return (name) => {
    const added = newPassType.next();
    nav.go('PassTypeForm', { name: name || undefined, kind: 'sessions' });
    return added;
  };
}

/** A catalog form's `onSaved`: a picker that opened the form gets the entry. */
export function useReturnWith<Entry>({ useGive }: HandBack<Entry>): (saved: Entry) => void {
  const give = useGive();
  const leave = useBackWhenSaved();
  return (saved) => {
    give(saved);
    leave();
  };
}
