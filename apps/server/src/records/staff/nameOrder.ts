const collator = new Intl.Collator('en');

/** As people expect a list of names, whatever their letter case and accents. Ties keep the order they came in. */
export const inNameOrder = <Named extends { name: string }>(people: readonly Named[]): Named[] =>
  people.toSorted((a, b) => collator.compare(a.name, b.name));
