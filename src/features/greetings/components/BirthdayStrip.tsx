import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useAppNavigation } from '@/shared/routes';
import { useCurrentEmployee } from '@/shared/session';
import { spacing } from '@/shared/theme';
import { Avatar, Card, Icon, Section, Text, useIsWide } from '@/shared/ui';

import { useBirthdayContacts } from '../hooks/useBirthdayContacts';
import { useSentGreetings } from '../hooks/useGreetings';
import type { BirthdayContact } from '../store/upcomingBirthdaysStore';

/** These fill the strip's width. The rest, about 25 at 10,000 employees, render after the app's first frame. */
const INITIAL_CARD_COUNT = 4;

const ACTION_APPEARANCE = {
  greet: { icon: 'gift', color: 'accent' },
  sent: { icon: 'checkmark-circle', color: 'muted' },
  own: { icon: 'heart', color: 'pink' },
} as const;

function BirthdayCard({ contact, isGreeted }: { contact: BirthdayContact; isGreeted: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOwnBirthday = useCurrentEmployee().id === contact.id;
  const colleagueAction = isGreeted ? 'sent' : 'greet';
  const action = isOwnBirthday ? 'own' : colleagueAction;
  const { icon, color } = ACTION_APPEARANCE[action];

  function handlePress() {
    if (isOwnBirthday) navigation.navigate('Greetings');
    else navigation.navigate('Greet', { employeeId: contact.id });
  }

  return (
    <Card padding="sm" style={styles.card} onPress={handlePress}>
      <Avatar id={contact.id} name={contact.fullName} photoUrl={contact.photoUrl} size={44} />
      <View>
        <Text variant="label">{contact.fullName}</Text>
        <View style={styles.action}>
          <Icon name={icon} size={14} color={color} />
          <Text variant="meta" color={color}>
            {t(`greetings.birthdays.${action}`)}
          </Text>
        </View>
      </View>
    </Card>
  );
}

/** Renders nothing on a day without birthdays. */
export function BirthdayStrip() {
  const { t } = useTranslation();
  const contacts = useBirthdayContacts();
  const cardCount = useDeferredValue(contacts.length, INITIAL_CARD_COUNT);
  const sentGreetings = useSentGreetings();
  // On a phone the cards scroll to the screen's edge; on a tablet, to the column's.
  const overflowWidth = useIsWide() ? 0 : spacing.lg;
  if (contacts.length === 0) return null;

  return (
    <Section title={t('greetings.birthdays.title')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={[styles.scroll, { marginHorizontal: -overflowWidth }]}
        contentContainerStyle={[styles.cards, { paddingHorizontal: overflowWidth }]}
      >
        {contacts.slice(0, cardCount).map((contact) => (
          <BirthdayCard
            key={contact.id}
            contact={contact}
            isGreeted={sentGreetings.some(({ toId }) => toId === contact.id)}
          />
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  scroll: { marginBottom: spacing.lg },
  cards: { gap: spacing.sm },
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.lg },
  action: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
