import { StyleSheet, useColorScheme, useWindowDimensions, View } from 'react-native';

import { shadows, themes } from '../styles';

const MAX_PHONE_WIDTH = 500;

/** Shows the app at phone size in a desktop browser. */
export function PhoneFrame({ children }) {
  const isDesktop = useWindowDimensions().width > MAX_PHONE_WIDTH;
  const { colors } = themes[useColorScheme()];
  return (
    <View style={[styles.page, { backgroundColor: colors.border }]}>
      <View style={[styles.screen, isDesktop && styles.phone]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  screen: { flex: 1, width: '100%', overflow: 'hidden' },
  phone: { ...shadows.floating, maxWidth: 390, maxHeight: 844, borderRadius: 24 },
});
