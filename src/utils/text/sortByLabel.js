/** Returns `items` sorted by their label, in the user's locale. */
export function sortByLabel(items) {
  const { compare } = new Intl.Collator(undefined, { numeric: true });
  return [...items].sort((first, second) => compare(first.label, second.label));
}
