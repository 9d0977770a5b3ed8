import { useFormState } from 'react-hook-form';

import { AppText } from '../common';

export function FieldError({ name }) {
  const message = useFormState().errors[name]?.message;
  if (!message) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="label" color="high">
      {message}
    </AppText>
  );
}
