import { LinearGradient } from 'expo-linear-gradient';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './Button';
import { ScreenHeader } from './ScreenHeader';
import { radii, shadows, sizes, spacing } from '../../../styles';
import { BannerContext } from '../../context/BannerContext';
import { useTheme } from '../../context/ThemeContext';

const GRADIENT_STOPS = [0, 0.46];

/**
 * The frame of every screen. `children` scroll, unless `hasOwnList` says that they do so
 * themselves. `footer` stays above the keyboard. `floatingAction` holds a button's props.
 */
export function Screen({
  title,
  headerAction,
  header,
  footer,
  floatingAction,
  gradient = 'shellGradient',
  hasOwnList,
  isCentered,
  ignoresTouches,
  scrollRef,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const banner = useContext(BannerContext);
  const floatingActionSpace = floatingAction ? sizes.floatingButton + spacing.lg : 0;
  const paddingBottom = spacing.lg + floatingActionSpace + (footer ? 0 : insets.bottom);

  return (
    <LinearGradient
      colors={colors[gradient]}
      locations={GRADIENT_STOPS}
      style={[styles.fill, ignoresTouches && styles.inert]}
    >
      {/* Android is edge-to-edge and does not resize for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.fill, { paddingTop: insets.top }]}
      >
        {title ? <ScreenHeader title={title} action={headerAction} /> : header}
        {banner && <View style={styles.banner}>{banner}</View>}
        {hasOwnList ? (
          children
        ) : (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              isCentered && styles.centered,
              { paddingBottom },
            ]}
          >
            {children}
          </ScrollView>
        )}
        {footer && (
          <View
            style={[
              styles.footer,
              {
                paddingBottom: insets.bottom + spacing.md,
                backgroundColor: colors.card,
                borderColor: colors.border,
              },
            ]}
          >
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
      {floatingAction && (
        <View style={[styles.floatingAction, { bottom: insets.bottom + spacing.lg }]}>
          <Button icon="plus" style={styles.floatingButton} {...floatingAction} />
        </View>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { justifyContent: 'center' },
  inert: { pointerEvents: 'none' },
  banner: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  floatingAction: {
    ...shadows.floating,
    position: 'absolute',
    right: spacing.lg,
    borderRadius: radii.card,
  },
  floatingButton: {
    minHeight: sizes.floatingButton,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.card,
  },
});
