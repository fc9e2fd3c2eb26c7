import { useLayoutEffect, useRef } from 'react';
import { useInvalidateEvents } from '../../../hooks/useEvents';
import { useLiveUpdates } from '../../../hooks/useLiveUpdates';

/** Clears the consent in `form` when the event's `terms` change. */
export function useConsentReset(form, terms) {
  const previousTermsRef = useRef(terms);
  // The server reports a change of the terms as an update of each draft whose consent it cleared.
  useLiveUpdates('application', useInvalidateEvents());

  useLayoutEffect(() => {
    if (terms !== previousTermsRef.current) form.setValue('termsAccepted', false);
    previousTermsRef.current = terms;
  }, [form, terms]);
}
