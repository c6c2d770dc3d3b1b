import { type PropsWithChildren, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, StyleSheet } from 'react-native';
import Animated, { FadeIn, ZoomIn } from 'react-native-reanimated';

import { Confetti } from './Confetti';
import { StateIllustration } from './StateIllustration';
import { playHaptic } from '../../feedback';
import { ANIMATION_DURATION_MS, spacing, type TintName } from '../../theme';
import type { IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { Footer } from '../layout/Footer';
import { ScrollContent } from '../layout/Screen';
import { useGoBack } from '../layout/splitSelection';

interface SuccessStateProps extends PropsWithChildren {
  icon?: IconName;
  tint?: TintName;
  title: string;
  description: string;
  /** A second button, under "Done". */
  action?: { label: string; onPress: () => void };
}

/** Replaces a form's content once the form is sent. `children` go under the message. */
export function SuccessState({
  icon = 'checkmark-circle',
  tint = 'green',
  title,
  description,
  action,
  children,
}: SuccessStateProps) {
  const { t } = useTranslation();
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
          <Animated.View
            entering={ZoomIn.duration(ANIMATION_DURATION_MS)}
            style={styles.illustration}
          >
            <Confetti />
            <StateIllustration icon={icon} tint={tint} iconSize={56} />
          </Animated.View>
          <Text role="heading" variant="display" align="center">
            {title}
          </Text>
          <Text variant="reading" color="muted" align="center" style={styles.description}>
            {description}
          </Text>
        </Animated.View>
        {children}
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
  illustration: {
    width: 200,
    height: 200,
    marginBottom: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  description: { maxWidth: 320, marginBottom: spacing.lg },
});
