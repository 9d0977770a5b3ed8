import { useController } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { FieldError } from './FieldError';
import { fontScaleLimits, radii, sizes, spacing, typography } from '../../../styles';
import { useTheme } from '../../context/ThemeContext';
import { AppText, Stack } from '../common';

// The iOS decimal pad has no minus sign.
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function TextField({
  name,
  label,
  accessibilityLabel = label,
  suffix,
  hint,
  fill,
  multiline,
  ...inputProps
}) {
  const { colors, scheme } = useTheme();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ name });
  return (
    <Stack gap="xs" fill={fill}>
      <AppText aria-hidden variant="label" color="secondary">
        {label}
      </AppText>
      <View style={styles.inputFrame}>
        <TextInput
          ref={ref}
          mode="outlined"
          aria-label={accessibilityLabel}
          accessibilityHint={suffix}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          error={fieldState.invalid}
          multiline={multiline}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={fontScaleLimits.compact}
          outlineColor={colors.inputBorder}
          outlineStyle={styles.outline}
          contentStyle={[styles.content, multiline && styles.multilineContent]}
          style={[
            multiline ? styles.multiline : styles.singleLine,
            { backgroundColor: colors.background },
          ]}
          {...inputProps}
        />
        {Boolean(suffix) && (
          <View aria-hidden style={styles.suffix}>
            <AppText variant="detail" color="secondary" isCompact>
              {suffix}
            </AppText>
          </View>
        )}
      </View>
      <FieldError name={name} />
      {hint && (
        <AppText variant="caption" color="secondary">
          {hint}
        </AppText>
      )}
    </Stack>
  );
}

export function NumberField({ isSigned, ...fieldProps }) {
  return (
    <TextField
      keyboardType={isSigned ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  inputFrame: { justifyContent: 'center' },
  outline: { borderRadius: radii.control },
  content: { fontFamily: typography.body.fontFamily },
  singleLine: { height: sizes.control },
  multiline: { minHeight: 2 * sizes.control },
  multilineContent: { paddingTop: spacing.md, paddingBottom: spacing.md },
  suffix: { position: 'absolute', right: spacing.md, pointerEvents: 'none' },
});
