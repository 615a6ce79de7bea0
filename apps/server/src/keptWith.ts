/** For what is kept in memory beside an object: it is made when first asked for, and goes with its owner. */
export function keptWith<Kept, Owner extends object = object>(
  make: (owner: Owner) => Kept,
): (owner: Owner) => Kept {
  const byOwner = new WeakMap<Owner, Kept>();
  return (owner) => {
    const kept = byOwner.get(owner) ?? make(owner);
    byOwner.set(owner, kept);
    return kept;
  };
}
