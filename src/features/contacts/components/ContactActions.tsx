import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '@/shared/routes';
import { useCurrentEmployee } from '@/shared/session';
import { spacing } from '@/shared/theme';
import { Button, openLink } from '@/shared/ui';
import { getDirectChatId } from '@domain/chats';

import type { Contact } from '../store/directoryStore';

export function ContactActions({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const currentEmployee = useCurrentEmployee();
  if (contact.id === currentEmployee.id) return null;

  const chatId = getDirectChatId(currentEmployee.id, contact.id);
  return (
    <View style={styles.actions}>
      <Button
        label={t('contacts.card.message')}
        icon="chatbubble"
        onPress={() => navigation.navigate('Chat', { chatId, peerId: contact.id })}
      />
      <View style={styles.row}>
        {contact.phone !== null && (
          <View style={styles.cell}>
            <Button
              label={t('contacts.card.call')}
              icon="call"
              variant="secondary"
              onPress={() => openLink(`tel:${contact.phone}`)}
            />
          </View>
        )}
        <View style={styles.cell}>
          <Button
            label={t('contacts.card.sendEmail')}
            icon="mail"
            variant="secondary"
            onPress={() => openLink(`mailto:${contact.email}`)}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1 },
});
