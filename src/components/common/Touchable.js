import { Pressable, StyleSheet } from 'react-native';

import { opacities } from '../../../styles';
import { useServices } from '../../context/ServicesContext';

/** The base of every control: sets role, label and state, and shows that it is pressed. */
export function Touchable({
  label,
  role = 'button',
  isChecked,
  isExpanded,
  isDisabled,
  isBusy,
  onPress,
  style,
  ...pressableProps
}) {
  const { haptics } = useServices();

  function handlePress() {
    if (role === 'radio') haptics.playSelection();
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      aria-expanded={isExpanded}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
