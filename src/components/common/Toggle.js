import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { Touchable } from './Touchable';
import { sizes, spacing } from '../../../styles';

/** Gives the platform's switch a full-size touch target. */
export function Toggle({ label, value, isDisabled, onChange }) {
  return (
    <Touchable
      role="switch"
      label={label}
      isChecked={value}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View aria-hidden style={styles.display}>
        <Switch value={value} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  display: { pointerEvents: 'none' },
});
