import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, ZoomIn } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { playHaptic } from '../../feedback';
import { ANIMATION_DURATION_MS, spacing, type TintName, useTheme } from '../../theme';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { Footer } from '../layout/Footer';
import { ScrollContent } from '../layout/Screen';
import { useGoBack } from '../layout/splitSelection';

const ILLUSTRATION_SIZE = 200;

/** Short strokes around the illustration's circle, by tint. */
const CONFETTI_PATHS = [
  ['blue', 'M28 46l8 7M176 140h.1M118 190h.1'],
  ['pink', 'M150 26l-5 9M14 112h.1M60 182l4-8'],
  ['violet', 'M76 12l2 9M190 84l-9 2M24 154h.1'],
  ['cyan', 'M114 12h.1M156 170l-6-7M10 78h.1M176 50h.1'],
] as const;

interface SuccessStateProps {
  icon?: IconName;
  tint?: TintName;
  title: string;
  description: string;
  /** A second button, under "Done". */
  action?: { label: string; onPress: () => void };
}

/** Replaces a form's content once the form is sent. */
export function SuccessState({
  icon = 'checkmark-circle',
  tint = 'green',
  title,
  description,
  action,
}: SuccessStateProps) {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const goBack = useGoBack();

  useEffect(() => {
    Keyboard.dismiss();
    playHaptic();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <>
      <ScrollContent>
        <Animated.View entering={FadeIn.duration(ANIMATION_DURATION_MS)} style={styles.content}>
          <Animated.View entering={ZoomIn.duration(ANIMATION_DURATION_MS)}>
            <Svg aria-hidden width={ILLUSTRATION_SIZE} height={ILLUSTRATION_SIZE}>
              <Circle cx="50%" cy="50%" r={68} fill={tints[tint].fill} opacity={0.45} />
              <Circle cx="50%" cy="50%" r={52} fill={tints[tint].fill} />
              {CONFETTI_PATHS.map(([confettiTint, path]) => (
                <Path
                  key={confettiTint}
                  d={path}
                  stroke={tints[confettiTint].text}
                  strokeWidth={6}
                  strokeLinecap="round"
                  opacity={0.7}
                />
              ))}
            </Svg>
            <View style={styles.icon}>
              <Icon name={icon} size={56} color={tint} />
            </View>
          </Animated.View>
          <Text role="heading" variant="display" align="center">
            {title}
          </Text>
          <Text variant="reading" color="muted" align="center" style={styles.description}>
            {description}
          </Text>
        </Animated.View>
      </ScrollContent>
      <Footer>
        <Button label={t('common.done')} onPress={goBack} />
        {action && <Button {...action} variant="text" />}
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  icon: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  description: { maxWidth: 320, marginBottom: spacing.lg },
});
