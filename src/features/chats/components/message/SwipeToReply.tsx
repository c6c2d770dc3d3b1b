import { type PropsWithChildren, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ANIMATION_DURATION_MS, spacing } from '@/shared/theme';
import { Icon } from '@/shared/ui';

const ACTIVATION_DISTANCE = 16;
const REPLY_DISTANCE = 56;
const MAX_DISTANCE = 72;

interface SwipeToReplyProps extends PropsWithChildren {
  isEnabled: boolean;
  onReply: () => void;
}

function ReplyIcon({ distance }: { distance: SharedValue<number> }) {
  const style = useAnimatedStyle(() => ({ opacity: Math.min(1, distance.get() / REPLY_DISTANCE) }));
  return (
    <Animated.View style={[styles.icon, style]}>
      <Icon name="arrow-undo" size={22} />
    </Animated.View>
  );
}

/** The swipe goes left, because a swipe to the right leaves the screen on iOS. */
export function SwipeToReply({ isEnabled, onReply, children }: SwipeToReplyProps) {
  const distance = useSharedValue(0);
  // Few rows are ever swiped, so the icon and its animation mount on demand.
  const [hasBeenSwiped, setHasBeenSwiped] = useState(false);
  const panGesture = Gesture.Pan()
    .withTestId('swipeToReply')
    .enabled(isEnabled)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetX(ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setHasBeenSwiped, true))
    .onUpdate((event) => distance.set(clamp(-event.translationX, 0, MAX_DISTANCE)))
    .onEnd((_event, isSuccessful) => {
      if (isSuccessful && distance.get() >= REPLY_DISTANCE) scheduleOnRN(onReply);
      distance.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
    });
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -distance.get() }] }));

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View collapsable={false} style={styles.container}>
        {hasBeenSwiped && <ReplyIcon distance={distance} />}
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  icon: { position: 'absolute', right: spacing.xl },
});
