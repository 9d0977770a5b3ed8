import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  BackHandler,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { durationsMs, radii, spacing } from '../../../styles';
import { useTheme } from '../../context/ThemeContext';

/** A bottom sheet that is open while it is mounted. With `isList`, rows run from edge to edge. */
export function Sheet({ title, isList, footer, onClose, onBackdropPress = onClose, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  const isScreenFocused = useIsFocused();

  useEffect(() => {
    // A notification can open another screen over an open sheet.
    if (!isScreenFocused) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isScreenFocused, onClose]);

  return (
    <Portal>
      <KeyboardAvoidingView
        aria-modal
        role="dialog"
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        onAccessibilityEscape={onClose}
        style={[styles.overlay, { backgroundColor: colors.backdrop }]}
      >
        <Pressable
          aria-hidden
          onPress={onBackdropPress}
          style={[styles.overlay, { minHeight: insets.top + spacing.lg }]}
        />
        <Animated.View
          entering={FadeInDown.duration(durationsMs.standard)}
          style={[
            styles.sheet,
            { paddingBottom: insets.bottom + spacing.md, backgroundColor: colors.card },
          ]}
        >
          <Row style={styles.header}>
            <AppText role="heading" variant="heading" fill isCompact>
              {title}
            </AppText>
            <IconButton icon="close" color="secondary" label="Close" onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled">
            {isList ? children : <Stack style={styles.content}>{children}</Stack>}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1 },
  sheet: { flexShrink: 1, borderTopLeftRadius: radii.hero, borderTopRightRadius: radii.hero },
  header: { padding: spacing.sm, paddingLeft: spacing.lg },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
