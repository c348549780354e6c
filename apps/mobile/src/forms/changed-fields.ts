/** Returns the fields of `edited` that differ from `initial`, so an edit overwrites nothing else. */
export function getChangedFields<Fields extends object>(
  initial: Fields,
  edited: Fields,
): Partial<Fields> {
  const changedEntries = Object.entries(edited).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(initial[name as keyof Fields]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
