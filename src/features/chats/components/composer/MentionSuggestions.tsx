import { ScrollView } from 'react-native';

import {
  ContactAvatar,
  HighlightedText,
  matchesQuery,
  parseQuery,
  useContactLookup,
} from '@/features/contacts';
import { useCurrentEmployee } from '@/shared/session';
import { createStyles, size, spacing } from '@/shared/theme';
import { Text, Touchable } from '@/shared/ui';

const MAX_SUGGESTION_COUNT = 20;
/** The partly visible row shows that the list scrolls. */
const VISIBLE_ROW_COUNT = 3.5;

interface MentionSuggestionsProps {
  memberIds: string[];
  queryText: string;
  onSelect: (fullName: string) => void;
}

export function MentionSuggestions({ memberIds, queryText, onSelect }: MentionSuggestionsProps) {
  const styles = useStyles();
  const userId = useCurrentEmployee().id;
  const findContact = useContactLookup();
  const query = parseQuery(queryText);
  const suggestions = memberIds
    .flatMap((id) => findContact(id) ?? [])
    .filter(({ id, fullName }) => id !== userId && matchesQuery(fullName, query))
    .slice(0, MAX_SUGGESTION_COUNT);
  if (suggestions.length === 0) return null;

  return (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
      {suggestions.map((contact) => (
        <Touchable
          key={contact.id}
          feedback="highlight"
          style={styles.row}
          onPress={() => onSelect(contact.fullName)}
        >
          <ContactAvatar contact={contact} size={32} />
          <Text weight="semibold" numberOfLines={1} style={styles.name}>
            <HighlightedText text={contact.fullName} query={query} />
          </Text>
          <Text variant="meta" color="muted" numberOfLines={1} style={styles.position}>
            {contact.position}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: {
    maxHeight: size.touchTarget * VISIBLE_ROW_COUNT,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  row: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  name: { flexShrink: 1 },
  position: { flex: 1 },
}));
