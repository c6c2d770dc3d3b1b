import { View } from 'react-native';

import { useCurrentEmployee } from '@/shared/session';
import { createStyles, radius, spacing } from '@/shared/theme';
import { Text, Touchable } from '@/shared/ui';
import { type Message, REACTIONS } from '@domain/messages';

import { useMessageActions } from '../../hooks/useMessageActions';

const HIT_SLOP = { top: 10, bottom: 10 };

/** A tap toggles the employee's reaction; a long press shows who reacted. */
export function ReactionChips({ message }: { message: Message }) {
  const styles = useStyles();
  const { toggleReaction, openOverlay } = useMessageActions();
  const ownReaction = message.reactions[useCurrentEmployee().id];
  const allReactions = Object.values(message.reactions);

  return (
    <View style={styles.chips}>
      {REACTIONS.filter((reaction) => allReactions.includes(reaction)).map((reaction) => (
        <Touchable
          key={reaction}
          role="checkbox"
          aria-checked={reaction === ownReaction}
          hitSlop={HIT_SLOP}
          style={[styles.chip, reaction === ownReaction && styles.ownChip]}
          onPress={() => toggleReaction(message, reaction)}
          onLongPress={() => openOverlay({ kind: 'reactions', messageId: message.id })}
        >
          <Text
            variant="meta"
            weight="semibold"
            color={reaction === ownReaction ? 'blue' : 'muted'}
          >
            {`${reaction} ${allReactions.filter((other) => other === reaction).length}`}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, tints }) => ({
  chips: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingTop: spacing.xs,
  },
  chip: {
    paddingHorizontal: 6,
    paddingVertical: spacing.xxs,
    borderWidth: 1,
    borderRadius: radius.chip,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  ownChip: { borderColor: tints.blue.text, backgroundColor: tints.blue.fill },
}));
