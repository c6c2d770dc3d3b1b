import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme';
import { Chip, Text } from '@/shared/ui';

import { ContactAvatar } from './ContactRow';
import type { Contact } from '../store/directoryStore';

export function ContactSummary({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  return (
    <View style={styles.summary}>
      <ContactAvatar contact={contact} size={96} />
      <Text role="heading" variant="display" align="center" style={styles.name}>
        {contact.fullName}
      </Text>
      <Text color="muted" align="center">
        {contact.position}
      </Text>
      {contact.deactivated && <Chip label={t('contacts.hasLeft')} tint="amber" />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  name: { marginTop: spacing.sm },
});
