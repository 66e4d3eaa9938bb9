const copies = new WeakMap();

/** A member or a trace with its `key`. One that hasn't changed gives the same object, which spares it a render. */
export function keyed(member) {
  if (!copies.has(member))
    copies.set(member, { ...member, key: member.userId });
  return copies.get(member);
}
