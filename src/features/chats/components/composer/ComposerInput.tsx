import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { createStyles, size, spacing } from '@/shared/theme';
import { Text, TextInput } from '@/shared/ui';

const MAX_LINE_COUNT = 5;
const LINE_HEIGHT = 22;
/** Gives an empty last line its height. */
const ZERO_WIDTH_SPACE = '\u200B';

/** An invisible copy of the text sets the height, so the input grows to 5 lines at any font scale. */
export function ComposerInput(props: ComponentProps<typeof TextInput> & { value: string }) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Text
        aria-hidden
        variant="reading"
        numberOfLines={MAX_LINE_COUNT}
        textBreakStrategy="simple"
        style={styles.sizer}
      >
        {props.value + ZERO_WIDTH_SPACE}
      </Text>
      <TextInput {...props} multiline textBreakStrategy="simple" style={styles.input} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => {
  const textLayout = {
    lineHeight: LINE_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingTop: (size.touchTarget - LINE_HEIGHT) / 2,
    paddingBottom: (size.touchTarget - LINE_HEIGHT) / 2,
  };
  return {
    frame: {
      flex: 1,
      overflow: 'hidden',
      marginRight: spacing.sm,
      borderRadius: size.touchTarget / 2,
      backgroundColor: colors.field,
    },
    sizer: { ...textLayout, opacity: 0 },
    input: { ...textLayout, position: 'absolute', inset: 0, textAlignVertical: 'top' },
  };
});
