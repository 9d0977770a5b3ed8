import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { durationsMs, radii, spacing } from '../../../styles';
import { useTheme } from '../../context/ThemeContext';

const TRIGGER_DISTANCE = 88;

function SwipeBackground({ action, direction, offsetX }) {
  const { colors } = useTheme();
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: offsetX.get() * direction > 0 ? 1 : 0,
  }));
  const alignItems = direction > 0 ? 'flex-start' : 'flex-end';
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.background,
        { alignItems, backgroundColor: colors[action.color] },
        visibilityStyle,
      ]}
    >
      <View style={styles.action}>
        <Icon name={action.icon} color="card" />
        <AppText variant="caption" color="card" isCompact>
          {action.title}
        </AppText>
      </View>
    </Animated.View>
  );
}

/** Each action is `{ title, icon, color, onTrigger }`, named after the swipe's direction. */
export function SwipeRow({ rightAction, leftAction, gestureId, children }) {
  const offsetX = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  function handleRelease(distance) {
    if (distance >= TRIGGER_DISTANCE) rightAction.onTrigger();
    if (distance <= -TRIGGER_DISTANCE) leftAction.onTrigger();
  }

  const gesture = Gesture.Pan()
    .withTestId(gestureId)
    .activeOffsetX([-spacing.md, spacing.md])
    .failOffsetY([-spacing.md, spacing.md])
    .onUpdate(({ translationX }) => offsetX.set(translationX))
    .onEnd(({ translationX }, isCompleted) => {
      offsetX.set(withTiming(0, { duration: durationsMs.standard }));
      if (isCompleted) scheduleOnRN(handleRelease, translationX);
    });

  return (
    <View>
      <SwipeBackground action={rightAction} direction={1} offsetX={offsetX} />
      <SwipeBackground action={leftAction} direction={-1} offsetX={offsetX} />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={offsetStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  action: { width: TRIGGER_DISTANCE, alignItems: 'center' },
});
