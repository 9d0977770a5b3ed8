import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { IconButton, Row } from '../../src/components/common';
import { useTheme } from '../../src/context/ThemeContext';
import { radii, spacing, typography } from '../../styles';

const MODES = {
  date: { pattern: 'yyyy-MM-dd', addSteps: addDays },
  time: { pattern: 'HH:mm', addSteps: (date, stepCount) => addMinutes(date, 30 * stepCount) },
};

/** Stands in for the native picker: type a value, or step through values. */
export function TextDateTimePicker({ mode, value, minimumDate, maximumDate, onChange }) {
  const { colors } = useTheme();
  const { pattern, addSteps } = MODES[mode];
  const [text, setText] = useState(format(value, pattern));
  const isAllowed = (date) => isValid(date) && !(date < minimumDate) && !(date > maximumDate);
  const color = isAllowed(parse(text, pattern, value)) ? colors.text : colors.high;

  function handleChangeText(nextText) {
    setText(nextText);
    const date = parse(nextText, pattern, value);
    if (isAllowed(date)) onChange(date);
  }

  function getStepProps(stepCount) {
    const date = addSteps(value, stepCount);
    return {
      color: 'primary',
      isDisabled: !isAllowed(date),
      onPress: () => handleChangeText(format(date, pattern)),
    };
  }

  return (
    <Row gap="sm">
      <IconButton icon="minus-circle-outline" label="Earlier" {...getStepProps(-1)} />
      <TextInput
        aria-label={`Picked ${mode}`}
        value={text}
        onChangeText={handleChangeText}
        style={[styles.input, { color, backgroundColor: colors.track }]}
      />
      <IconButton icon="plus-circle-outline" label="Later" {...getStepProps(1)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.title,
    width: 170,
    padding: spacing.lg,
    borderRadius: radii.control,
    textAlign: 'center',
  },
});
