/** Returns the entries of `values` that differ from `initialValues`: the body of a PATCH. */
export function pickChanges(values, initialValues) {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => value !== initialValues[name],
    ),
  );
}
