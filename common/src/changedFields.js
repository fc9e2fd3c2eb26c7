import isDeepEqual from 'fast-deep-equal';

/** Returns the fields of `values` that differ from those of `baseValues`. */
export function pickChangedFields(values, baseValues) {
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => !isDeepEqual(value, baseValues[name])),
  );
}
