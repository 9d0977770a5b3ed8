import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { Button, Sheet } from '../common';

/** Opens the platform's picker for the Date `value`. `name` says what is being picked. */
export function DateTimeButton({
  name,
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...buttonProps
}) {
  const {
    dateTimePicker: { openDialog, InlinePicker },
    region,
  } = useServices();
  const { scheme } = useTheme();
  const [draftValue, setDraftValue] = useState(null);
  const options = { mode, minimumDate, maximumDate, uses24HourClock: region.uses24HourClock };

  function handleOpen() {
    Keyboard.dismiss();
    if (openDialog) openDialog({ ...options, value, onChange });
    else setDraftValue(value);
  }

  function handleConfirm() {
    onChange(draftValue);
    setDraftValue(null);
  }

  return (
    <>
      <Button
        variant="tonal"
        title={title}
        label={`${name}: ${title}`}
        onPress={handleOpen}
        {...buttonProps}
      />
      {draftValue && (
        <Sheet
          title={name}
          footer={<Button title={`Set ${mode}`} onPress={handleConfirm} />}
          onClose={() => setDraftValue(null)}
        >
          <View style={styles.picker}>
            <InlinePicker
              {...options}
              scheme={scheme}
              value={draftValue}
              onChange={setDraftValue}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
