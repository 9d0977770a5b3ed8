import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { radii, sizes } from '../../../styles';
import { useTheme } from '../../context/ThemeContext';

const ICON_SCALE = 0.55;

export function Circle({ color, size = sizes.iconCircle, children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[color] }]}>
      {children}
    </View>
  );
}

/** `tone` names a color token that has a tint. */
export function IconCircle({ icon, tone = 'primary', size = sizes.iconCircle }) {
  return (
    <Circle color={`${tone}Tint`} size={size}>
      <Icon name={icon} color={tone} size={Math.round(size * ICON_SCALE)} />
    </Circle>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});
