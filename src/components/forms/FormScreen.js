import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { AppDialog, Button, Notice, Row, Screen } from '../common';

/** A field's own message can be out of view or under the keyboard, so a single one is repeated. */
function summarizeErrors({ form: formError, ...fieldErrors }) {
  if (formError) return formError.message;
  const messages = Object.values(fieldErrors).map(({ message }) => message);
  return messages.length === 1
    ? `One thing to fix. ${messages[0]}`
    : `${messages.length} things to fix, marked in red.`;
}

/**
 * A form with a pinned Save that asks before unsaved input is discarded.
 * `form` comes from useValidatedForm. `deletion` is `{ title, question, text, onConfirm }`.
 */
export function FormScreen({ form, saveTitle, footerSummary, deletion, children, ...screenProps }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { isDirty, errors } = form.methods.formState;
  const hasErrors = Object.keys(errors).length > 0;

  usePreventRemove(isDirty, ({ data: { action } }) => {
    Keyboard.dismiss();
    if (form.isFinished()) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  const footer = (
    <>
      {hasErrors && <Notice tone="high" isCompact text={summarizeErrors(errors)} />}
      <Row>
        {footerSummary}
        <Button title={saveTitle} fill onPress={form.submitForm} />
      </Row>
    </>
  );

  return (
    <FormProvider {...form.methods}>
      <Screen footer={footer} {...screenProps}>
        {children}
        {deletion && (
          <Button
            variant="danger"
            icon="trash-can-outline"
            title={deletion.title}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )}
      </Screen>
      {blockedAction && (
        <AppDialog
          title="Leave without saving?"
          text="What you entered here will be lost."
          dismissTitle="Keep editing"
          confirmation={{
            title: 'Discard',
            onPress: () => form.finishOnce(() => navigation.dispatch(blockedAction)),
          }}
          onDismiss={() => setBlockedAction(null)}
        />
      )}
      {isConfirmingDeletion && (
        <AppDialog
          title={deletion.question}
          text={deletion.text}
          confirmation={{ title: 'Delete', onPress: () => form.finishOnce(deletion.onConfirm) }}
          onDismiss={() => setIsConfirmingDeletion(false)}
        />
      )}
    </FormProvider>
  );
}
