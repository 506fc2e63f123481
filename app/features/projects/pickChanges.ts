/** The properties of `values` that differ from `initialValues`, so a patch keeps others' edits. */
export function pickChanges<Values extends object>(values: Values, initialValues: Values) {
  const changes: Partial<Values> = {};
  for (const key in values) {
    if (values[key] !== initialValues[key]) changes[key] = values[key];
  }
  return changes;
}
