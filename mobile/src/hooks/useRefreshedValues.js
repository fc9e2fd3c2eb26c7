import isDeepEqual from 'fast-deep-equal';
import { useLayoutEffect, useRef } from 'react';
import { get } from 'react-hook-form';

/** Lists the path of each field of `values`, such as `snapshot.name`. An array is one field. */
function listFieldPaths(values) {
  return Object.entries(values).flatMap(([name, value]) => {
    const hasFields = typeof value === 'object' && value !== null && !Array.isArray(value);
    return hasFields ? listFieldPaths(value).map((path) => `${name}.${path}`) : name;
  });
}

/**
 * For a `form` that opens with stored data: when a refresh changes `savedValues`, updates the fields that the user
 * has not edited. Otherwise saving would revert the changes of another phone.
 */
export function useRefreshedValues(form, savedValues) {
  const previousValuesRef = useRef(savedValues);

  useLayoutEffect(() => {
    const previousValues = previousValuesRef.current;
    if (isDeepEqual(savedValues, previousValues)) return;
    previousValuesRef.current = savedValues;

    for (const path of listFieldPaths(savedValues)) {
      const isEdited = !isDeepEqual(form.getValues(path), get(previousValues, path));
      if (!isEdited) form.setValue(path, get(savedValues, path));
    }
    form.resetDefaultValues(savedValues);
  }, [form, savedValues]);
}
