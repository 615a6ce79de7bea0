import { createHandBack } from '../../forms';
import { useNav } from '../../navigation';

export const newInstructorId = createHandBack<string>();

/** An instructor picker's `onAdd`. */
export function useAddInstructorInPlace(): (name: string) => Promise<string> {
  const nav = useNav();
  return (name) => {
    const added = newInstructorId.next();
    nav.go('InstructorForm', { name: name || undefined });
    return added;
  };
}
