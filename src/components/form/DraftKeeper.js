import { useContext, useEffect, useRef } from 'react';
import { FormContext } from './FormContext';

/** Inside a form, keeps its values as a draft from the first change on. */
export function DraftKeeper({ draft }) {
  const { values, dirty } = useContext(FormContext);
  const changed = useRef(false);

  useEffect(() => {
    changed.current ||= dirty;
    if (!changed.current) return;
    // A new form that has been put back as it was holds nothing worth keeping.
    if (dirty || draft.values) draft.keep(values);
    else draft.discard();
  }, [draft, values, dirty]);

  return null;
}
