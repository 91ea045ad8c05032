/** Returns the fields of `values` that differ from `initialValues`, which is what a PATCH carries. */
export function getChangedFields<Values extends object>(
  initialValues: Values,
  values: Values,
): Partial<Values> {
  const entries = Object.entries(values).filter(
    ([name, value]) => value !== initialValues[name as keyof Values],
  );
  return Object.fromEntries(entries) as Partial<Values>;
}

export function hasChangedFields<Values extends object>(initialValues: Values, values: Values): boolean {
  return Object.keys(getChangedFields(initialValues, values)).length > 0;
}
