import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';

import { mapKeysToObject } from '../utils/collections';

function toResolverResult({ result, errors }) {
  const invalidNames = Object.keys(errors);
  return {
    values: invalidNames.length > 0 ? {} : { result },
    errors: mapKeysToObject(invalidNames, (name) => ({ type: 'validate', message: errors[name] })),
  };
}

/**
 * Connects a domain parser, `parseValues(values) => { result, errors }`, to react-hook-form.
 * `onSubmit(result)` runs at most once, so a double tap makes one record.
 */
export function useValidatedForm({ defaultValues, parseValues, onSubmit }) {
  const methods = useForm({
    defaultValues,
    resolver: (values) => toResolverResult(parseValues(values)),
  });
  const {
    subscribe,
    trigger,
    formState: { isSubmitted },
  } = methods;
  const isFinishedRef = useRef(false);

  // The library revalidates only the changed field, and some errors depend on other fields.
  useEffect(() => {
    if (!isSubmitted) return undefined;
    return subscribe({ formState: { values: true }, callback: () => trigger() });
  }, [isSubmitted, subscribe, trigger]);

  function finishOnce(action) {
    if (isFinishedRef.current) return;
    isFinishedRef.current = true;
    try {
      action();
    } catch (error) {
      console.error(error);
      isFinishedRef.current = false;
      methods.setError('form', { message: 'This could not be saved. Check it and try again.' });
    }
  }

  function setValues(values) {
    for (const [name, value] of Object.entries(values))
      methods.setValue(name, value, { shouldDirty: true });
  }

  return {
    methods,
    setValues,
    finishOnce,
    isFinished: () => isFinishedRef.current,
    submitForm: () => methods.handleSubmit(({ result }) => finishOnce(() => onSubmit(result)))(),
  };
}
