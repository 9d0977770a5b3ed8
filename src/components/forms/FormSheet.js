import { FormProvider } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { FieldError } from './FieldError';
import { Button, Row, Sheet } from '../common';

/** `form` comes from useValidatedForm. `onRemove` adds a button that clears the saved value. */
export function FormSheet({ form, title, saveTitle = 'Save', onRemove, onClose, children }) {
  const footer = (
    <Row gap="sm">
      {onRemove && <Button variant="tonal" title="Remove" onPress={onRemove} />}
      <Button title={saveTitle} fill onPress={form.submitForm} />
    </Row>
  );
  // A tap beside the sheet is how people close the keyboard, so it must not discard input.
  const handleBackdropPress = form.methods.formState.isDirty ? Keyboard.dismiss : onClose;
  return (
    <Sheet title={title} footer={footer} onClose={onClose} onBackdropPress={handleBackdropPress}>
      <FormProvider {...form.methods}>
        {children}
        <FieldError name="form" />
      </FormProvider>
    </Sheet>
  );
}
