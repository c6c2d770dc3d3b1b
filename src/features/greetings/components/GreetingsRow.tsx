import { useTranslation } from 'react-i18next';

import { useFetch, useRefreshOnFocus } from '@/shared/data';
import { useAppNavigation } from '@/shared/routes';
import { IconBox, ListRow } from '@/shared/ui';

import { countReceivedGreetings } from '../api/greetingsApi';

export function GreetingsRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: count, refresh } = useFetch(countReceivedGreetings);
  useRefreshOnFocus(refresh);
  return (
    <ListRow
      leading={<IconBox name="gift" tint="pink" size="small" />}
      title={t('greetings.title')}
      value={count ? String(count) : undefined}
      onPress={() => navigation.navigate('Greetings')}
    />
  );
}
