// Who and what of a file the facility has already, so that importing it twice adds nothing.
import type { DayRange } from '../passes/status';
import { foldForSearch, searchNameOf } from '../search';
import type { PassRead, Person } from './reading';

export interface HeldPass {
  name: string;
  /** As they are now, and as they were imported: a freeze or a correction moves them. */
  days: DayRange[];
}

export interface KnownMember {
  id: string;
  /** Through `searchNameOf`: today's, and those that they had before a merge or before "This is me". */
  names: string[];
  contacts: string[];
  /** In any state but voided. One that was refunded since must not come back. */
  passes: HeldPass[];
}

export interface Match {
  person: Person;
  /** Null for someone new. */
  memberId: string | null;
  newPasses: PassRead[];
}

/** The surest first, so that of two passes with one last day each finds its own. */
const LIKENESSES: ((pass: PassRead, days: DayRange) => boolean)[] = [
  (pass, { startsOn, endsOn }) => pass.startsOn === startsOn && pass.endsOn === endsOn,
  (pass, { startsOn, endsOn }) => pass.isUndated || pass.startsOn === startsOn || pass.endsOn === endsOn,
];

function notHeld(passes: PassRead[], held: HeldPass[]): PassRead[] {
  const unmatched = new Set(held);
  return LIKENESSES.reduce(
    (rest, isLike) =>
      rest.filter((pass) => {
        const twin = [...unmatched].find(
          ({ name, days }) =>
            days.some((range) => isLike(pass, range)) && foldForSearch(name) === foldForSearch(pass.name),
        );
        return !(twin && unmatched.delete(twin));
      }),
    passes,
  );
}

export function matchPeople(people: Person[], members: KnownMember[]): Match[] {
  const byName = new Map<string, KnownMember[]>();
  for (const member of members) {
    for (const name of new Set(member.names)) byName.set(name, [...(byName.get(name) ?? []), member]);
  }
  return people.map((person) => {
    const { contacts, passes } = person;
    const namesakes = byName.get(searchNameOf(person.name));
    if (!namesakes) return { person, memberId: null, newPasses: passes };
    const holdsAny = (member: KnownMember): boolean => notHeld(passes, member.passes).length < passes.length;
    // A pass tells namesakes apart only where one of the two has no contact: many buy the same pass on one day.
    const fitting =
      contacts.length > 0
        ? [
            ...namesakes.filter((member) => member.contacts.some((contact) => contacts.includes(contact))),
            ...namesakes.filter((member) => member.contacts.length === 0 && holdsAny(member)),
          ]
        : namesakes.filter((member) => passes.length === 0 || holdsAny(member));
    const [best] = fitting
      .map((member) => ({ person, memberId: member.id, newPasses: notHeld(passes, member.passes) }))
      .sort((a, b) => a.newPasses.length - b.newPasses.length);
    return best ?? { person, memberId: null, newPasses: passes };
  });
}
