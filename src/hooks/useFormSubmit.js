import { useContext, useEffect, useRef } from 'react';
import { useFormState } from 'react-hook-form';

import { SheetContext } from '../context/SheetContext';
import { reportUnlessApiError } from '../services/crashReports';
import { getErrorMessage, getFieldErrorMessage } from '../utils/errors';

function showSubmitError(form, error, fieldNames) {
  const fieldErrors = Object.entries(error.fields ?? {})
    .map(([serverPath, code]) => ({ name: fieldNames[serverPath] ?? serverPath, code }))
    .filter(({ name }) => form.getValues(name) !== undefined);

  if (fieldErrors.length === 0) {
    form.setError('root', { type: error.code, message: getErrorMessage(error) });
    return;
  }
  fieldErrors.forEach(({ name, code }, index) => {
    const fieldError = { type: code, message: getFieldErrorMessage(code) };
    form.setError(name, fieldError, { shouldFocus: index === 0 });
  });
}

/** Makes the enclosing sheet, if there is one, ask before it discards a changed form. */
function useSheetDiscardGuard(control) {
  const setHasChanges = useContext(SheetContext);
  const { isDirty } = useFormState({ control });

  useEffect(() => {
    setHasChanges?.(isDirty);
    return () => setHasChanges?.(false);
  }, [isDirty, setHasChanges]);
}

/**
 * Returns a react-hook-form submit handler. When `onSubmit` rejects, field errors appear at their
 * fields and any other error in `errors.root`, with the error code as its `type`.
 * `fieldNames` maps a server path to the form's field name where they differ.
 */
export function useFormSubmit(form, onSubmit, { fieldNames = {} } = {}) {
  // The keyboard's submit key and a second tap can both fire before the button is disabled.
  const isSubmittingRef = useRef(false);
  useSheetDiscardGuard(form.control);

  async function submitValues(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      reportUnlessApiError(error);
      showSubmitError(form, error, fieldNames);
    }
  }

  return async function submitForm() {
    if (isSubmittingRef.current) return;

    isSubmittingRef.current = true;
    const validateAndSubmit = form.handleSubmit(submitValues);
    await validateAndSubmit().finally(() => {
      isSubmittingRef.current = false;
    });
  };
}
