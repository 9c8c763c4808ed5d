/** Returns true if `set` holds exactly the values of `uniqueValues`, in any order. */
export function hasSameMembers(set, uniqueValues) {
  return set.size === uniqueValues.length && uniqueValues.every((value) => set.has(value));
}
