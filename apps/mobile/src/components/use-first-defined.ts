import { useState } from 'react';

/** A form keeps the version that it opened with, so that a concurrent edit is a conflict. */
export function useFirstDefined<Value extends object>(value: Value | undefined) {
  const [firstValue, setFirstValue] = useState(value);
  if (!firstValue && value) setFirstValue(value);
  return firstValue;
}
