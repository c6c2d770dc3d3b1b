import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '@/shared/routes';
import { useCurrentEmployee } from '@/shared/session';
import { spacing } from '@/shared/theme';
import { Button, ButtonRow, openLink } from '@/shared/ui';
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
      <ButtonRow>
        {contact.phone !== null && (
          <Button
            label={t('contacts.card.call')}
            icon="call"
            variant="secondary"
            onPress={() => openLink(`tel:${contact.phone}`)}
          />
        )}

        <Button
          label={t('contacts.card.sendEmail')}
          icon="mail"
          variant="secondary"
          onPress={() => openLink(`mailto:${contact.email}`)}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});
