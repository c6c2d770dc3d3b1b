import { StyleSheet } from 'react-native';

import { ContactAvatar, useContact } from '@/features/contacts';
import { useDateFormat } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/routes';
import { spacing } from '@/shared/theme';
import { Card, Icon, ListRow, Text } from '@/shared/ui';
import type { Greeting } from '@domain/greetings';

export function GreetingCard({ greeting }: { greeting: Greeting }) {
  const navigation = useAppNavigation();
  const { formatDateTime } = useDateFormat();
  const sender = useContact(greeting.fromId);
  return (
    <Card padding="xs" style={styles.card}>
      <ListRow
        leading={<ContactAvatar contact={sender} size={40} />}
        title={sender?.fullName}
        subtitle={formatDateTime(greeting.createdAt)}
        trailing={<Icon name="gift" color="pink" />}
        onPress={() => navigation.navigate('Contact', { employeeId: greeting.fromId })}
      />
      <Text selectable variant="reading" style={styles.text}>
        {greeting.text}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  text: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
