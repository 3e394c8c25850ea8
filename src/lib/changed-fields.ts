/** The fields that `after` names and that differ from `before`. An undefined one counts as not named. */
export function changedFields<Fields extends object>(
  before: NoInfer<Fields>,
  after: Fields,
): Partial<Fields> {
  const changed = Object.entries(after).filter(
    ([field, value]) => value !== undefined && value !== before[field as keyof Fields],
  );
  return Object.fromEntries(changed) as Partial<Fields>;
}

export const isEmpty = (fields: object): boolean => Object.keys(fields).length === 0;
