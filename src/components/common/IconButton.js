import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { sizes } from '../../../styles';

export function IconButton({ icon, color, size = sizes.largeIcon, ...touchableProps }) {
  return (
    <Touchable style={styles.button} {...touchableProps}>
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
