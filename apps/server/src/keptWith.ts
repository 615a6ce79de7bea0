/** For what is kept in memory beside a database or a server: it is made when first asked for, and goes with its owner. */
export function keptWith<Kept>(make: () => Kept): (owner: object) => Kept {
  const byOwner = new WeakMap<object, Kept>();
  return (owner) => {
    const kept = byOwner.get(owner) ?? make();
    byOwner.set(owner, kept);
    return kept;
  };
}
