import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { size, spacing } from '@/shared/theme';
import { Icon, RowGroup, Section, Text, Touchable } from '@/shared/ui';

const SUGGESTION_KEYS = ['short', 'warm', 'playful'] as const;

interface GreetingSuggestionsProps {
  recipientName: string;
  onSelect: (text: string) => void;
}

export function GreetingSuggestions({ recipientName, onSelect }: GreetingSuggestionsProps) {
  const { t } = useTranslation();
  const suggestions = SUGGESTION_KEYS.map((key) =>
    t(`greetings.form.suggestions.${key}`, { name: recipientName }),
  );
  return (
    <Section title={t('greetings.form.suggestionsTitle')}>
      <RowGroup>
        {suggestions.map((text) => (
          <Touchable
            key={text}
            feedback="highlight"
            style={styles.row}
            onPress={() => onSelect(text)}
          >
            <Text style={styles.text}>{text}</Text>
            <Icon name="add-circle-outline" size={22} color="accent" />
          </Touchable>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: { flex: 1 },
});
