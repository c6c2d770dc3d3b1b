import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ContactAvatar, useContactLookup } from '@/features/contacts';
import { createStyles, radius, size, spacing } from '@/shared/theme';
import { Icon, Text, Touchable } from '@/shared/ui';
import { getFirstName } from '@domain/employees';

interface SelectedMembersProps {
  employeeIds: string[];
  onDeselect: (employeeId: string) => void;
}

export function SelectedMembers({ employeeIds, onDeselect }: SelectedMembersProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const findContact = useContactLookup();
  const scrollRef = useRef<ScrollView>(null);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd()}
    >
      {employeeIds
        .flatMap((id) => findContact(id) ?? [])
        .map((contact) => (
          <Touchable
            key={contact.id}
            accessibilityHint={t('chats.picker.deselect')}
            style={styles.chip}
            onPress={() => onDeselect(contact.id)}
          >
            <ContactAvatar contact={contact} size={32} />
            <Text variant="label">{getFirstName(contact.fullName)}</Text>
            <Icon name="close" size={16} />
          </Touchable>
        ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { gap: spacing.sm },
  chip: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 6,
    paddingRight: spacing.md,
    borderRadius: radius.full,
    backgroundColor: colors.field,
  },
}));
