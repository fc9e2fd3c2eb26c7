import isDeepEqual from 'fast-deep-equal';

/** Returns the fields of `values` that differ from those of `baseValues`. */
export function pickChangedFields(values, baseValues) {
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => !isDeepEqual(value, baseValues[name])),
  );
}

/**
 * Creates the function that picks the fields which one form sends, so that another device's changes to the rest remain:
 * those that differ from `savedValues`, and those of an earlier attempt, which a lost response may have saved.
 */
export function createEditedFieldPicker() {
  const editedNames = new Set();

  return function pickEditedFields(values, savedValues) {
    for (const name of Object.keys(pickChangedFields(values, savedValues))) editedNames.add(name);
    return Object.fromEntries([...editedNames].map((name) => [name, values[name]]));
  };
}
