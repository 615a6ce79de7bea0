/** "Reformer Pilates, Vinyasa Yoga": what a pass can book. */
export const allowedClassNames = (
  allowedIds: readonly string[],
  classTypes: readonly { id: string; name: string }[],
): string => classTypes.flatMap(({ id, name }) => (allowedIds.includes(id) ? name : [])).join(', ');
