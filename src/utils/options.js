/** Converts records with `id` and `name` into the options of a selection. */
export function buildOptions(records) {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}
