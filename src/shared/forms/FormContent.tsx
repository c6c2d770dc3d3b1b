import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { spacing } from '../theme';
import { columnStyle, Footer, OfflineBanner } from '../ui';
import { useDiscardGuard } from './useDiscardGuard';

/** The space under the focused input for its error or counter. */
const FIELD_MESSAGE_CLEARANCE = 48;

export const ScrollToFieldContext = createContext<((field: View) => void) | null>(null);

interface FormContentProps extends PropsWithChildren {
  /** Makes leaving ask first. */
  hasUnsavedChanges: boolean;
  /** The main buttons, pinned above the keyboard. */
  footer: ReactNode;
  /** Runs when the user agrees to leave without saving. */
  onDiscard?: () => void;
}

/** The body of a form screen: it keeps the focused field above the keyboard and the footer. */
export function FormContent({ hasUnsavedChanges, footer, onDiscard, children }: FormContentProps) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  useDiscardGuard(hasUnsavedChanges, onDiscard);

  const scrollToField = useCallback((field: View) => {
    if (!contentRef.current) return;
    field.measureLayout(contentRef.current, (_left, top) =>
      scrollRef.current?.scrollTo({ y: top - spacing.lg }),
    );
  }, []);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + FIELD_MESSAGE_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <OfflineBanner />
          <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
        </View>
      </KeyboardAwareScrollView>
      <Footer onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
        {footer}
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: { ...columnStyle, gap: spacing.lg, paddingVertical: spacing.lg },
});
