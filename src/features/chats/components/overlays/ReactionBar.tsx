import { View } from 'react-native';

import { createStyles, radius, size, spacing } from '@/shared/theme';
import { Text, Touchable } from '@/shared/ui';
import { type Reaction, REACTIONS } from '@domain/messages';

interface ReactionBarProps {
  selectedReaction: Reaction | undefined;
  onSelect: (reaction: Reaction) => void;
}

export function ReactionBar({ selectedReaction, onSelect }: ReactionBarProps) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      {REACTIONS.map((reaction) => (
        <Touchable
          key={reaction}
          role="checkbox"
          aria-checked={reaction === selectedReaction}
          style={[styles.button, reaction === selectedReaction && styles.selected]}
          onPress={() => onSelect(reaction)}
        >
          <Text variant="display" allowFontScaling={false}>
            {reaction}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, tints }) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.full,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  button: {
    width: size.touchTarget,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  selected: { borderWidth: 1, borderColor: tints.blue.text, backgroundColor: tints.blue.fill },
}));
