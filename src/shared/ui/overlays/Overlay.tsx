import { type PropsWithChildren, type ReactNode, useId, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import Toast from 'react-native-toast-message';
import { create } from 'zustand';

import { useBackButton } from './useBackButton';
import { addAccountCleanupTask } from '../../accountScope';
import { ANIMATION_DURATION_MS, createStyles } from '../../theme';

const useOverlayStore = create(() => ({ overlays: new Map<string, ReactNode>() }));

function updateOverlays(update: (overlays: Map<string, ReactNode>) => void): void {
  const overlays = new Map(useOverlayStore.getState().overlays);
  update(overlays);
  useOverlayStore.setState({ overlays });
}

// An overlay unmounts one render after its screen, and must not render without a session.
addAccountCleanupTask(() => updateOverlays((overlays) => overlays.clear()));

/**
 * Draws the open overlays above `children`. They are views, not native modals: iOS presents one
 * modal at a time and draws it over toasts.
 */
export function OverlayHost({ children }: PropsWithChildren) {
  const styles = useStyles();
  const overlays = [...useOverlayStore((state) => state.overlays)];
  return (
    <>
      <View aria-hidden={overlays.length > 0} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {overlays.map(([id, content], index) => (
        <Animated.View
          key={id}
          aria-hidden={index < overlays.length - 1}
          entering={FadeIn.duration(ANIMATION_DURATION_MS)}
          exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </Animated.View>
      ))}
    </>
  );
}

interface OverlayProps extends PropsWithChildren {
  label: string;
  onClose: () => void;
}

/** Shows `children` over a backdrop while it is mounted. They render in `OverlayHost`, outside the screen's contexts. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const id = useId();
  useBackButton(true, onClose);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    // An earlier toast would cover the buttons of a sheet.
    Toast.hide();
    return () => updateOverlays((overlays) => overlays.delete(id));
  }, [id]);

  useLayoutEffect(() => {
    const content = (
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        style={styles.fill}
        onAccessibilityEscape={onClose}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          style={styles.backdrop}
          onPress={onClose}
        />
        {children}
      </View>
    );
    updateOverlays((overlays) => overlays.set(id, content));
  });

  return null;
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
}));
