/** An update sends only these, so that it keeps another device's changes to the other fields. */
export function getChangedFields(record, values) {
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => value !== record[name]),
  );
}
