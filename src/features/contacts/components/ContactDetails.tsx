import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/shared/data';
import { showToast } from '@/shared/feedback';
import { useDateFormat } from '@/shared/i18n';
import { Icon, IconBox, ListRow, RowGroup } from '@/shared/ui';
import { formatPhone } from '@domain/phones';

import type { Contact } from '../store/directoryStore';

export function ContactDetails({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  const { formatMonthDay } = useDateFormat();
  const { email, phone } = contact;
  const copy = useAction(async (text: string) => {
    await setStringAsync(text);
    showToast('success', t('contacts.card.copied'));
  });

  return (
    <RowGroup>
      <ListRow
        leading={<IconBox name="business" tint="violet" />}
        title={contact.department}
        subtitle={t('contacts.card.department')}
      />
      <ListRow
        leading={<IconBox name="mail" tint="blue" />}
        title={email}
        subtitle={t('contacts.card.email')}
        trailing={<Icon name="copy-outline" />}
        onPress={() => copy.run(email)}
      />
      {phone !== null && (
        <ListRow
          leading={<IconBox name="call" tint="green" />}
          title={formatPhone(phone)}
          subtitle={t('contacts.card.phone')}
          trailing={<Icon name="copy-outline" />}
          onPress={() => copy.run(phone)}
        />
      )}
      <ListRow
        leading={<IconBox name="gift" tint="pink" />}
        title={formatMonthDay(contact.birthMonthDay)}
        subtitle={t('contacts.card.birthday')}
      />
    </RowGroup>
  );
}
