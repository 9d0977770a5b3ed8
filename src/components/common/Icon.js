import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { sizes } from '../../../styles';
import { useTheme } from '../../context/ThemeContext';

export const iconFontAssets = MaterialCommunityIcons.font;

export function Icon({ name, color = 'text', size = sizes.icon }) {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
