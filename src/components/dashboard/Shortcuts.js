import { StyleSheet } from 'react-native';

import { radii, shadows, sizes, spacing } from '../../../styles';
import { useTheme } from '../../context/ThemeContext';
import { AppText, Icon, Row, Touchable } from '../common';

export function Shortcuts({ shortcuts, onOpen }) {
  const { colors } = useTheme();
  return (
    <Row gap="sm" align="stretch">
      {shortcuts.map(({ title, label = title, icon, routeName }) => (
        <Touchable
          key={title}
          label={label}
          onPress={() => onOpen(routeName)}
          style={[styles.shortcut, { backgroundColor: colors.card }]}
        >
          <Icon name={icon} color="primary" size={sizes.largeIcon} />
          <AppText variant="badge" numberOfLines={1} adjustsFontSizeToFit isCompact>
            {title}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    ...shadows.card,
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
});
