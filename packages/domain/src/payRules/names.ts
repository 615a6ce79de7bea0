import type { BandedRule } from './bands';

type Named = readonly { id: string; name: string }[];

/** A rate with the names that its sentence needs. */
export interface NamedRate extends BandedRule {
  classTypeNames: string[];
  teamNames: string[];
}

export interface NameLists {
  classTypes: Named;
  instructors: Named;
}

const namesIn = (all: Named, ids: readonly string[] = []): string[] =>
  all.filter(({ id }) => ids.includes(id)).map(({ name }) => name);

export const withRateNames = ({ terms, measure, higherBands }: BandedRule, lists: NameLists): NamedRate => ({
  terms,
  measure,
  higherBands,
  classTypeNames: namesIn(lists.classTypes, terms.classTypeIds),
  teamNames: namesIn(lists.instructors, terms.salesOf),
});
