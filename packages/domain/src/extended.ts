/**
 * `{ ...base, ...more }`, for use on thousands of objects. Node 20 gives each result of that spread a hidden class of
 * its own, which is slow to make, slow to read, and stays in memory until a full collection.
 */
export const extended = <Base extends object, More extends object>(base: Base, more: More): Base & More =>
  Object.assign({}, base, more);
