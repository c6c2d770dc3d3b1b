import { useTranslation } from 'react-i18next';

import { EmptyState, Header, ResourceList, Screen } from '@/shared/ui';

import { GreetingCard } from '../components/GreetingCard';
import { useReceivedGreetings } from '../hooks/useGreetings';

export function GreetingsScreen() {
  const { t } = useTranslation();
  const greetings = useReceivedGreetings();
  return (
    <Screen>
      <Header title={t('greetings.title')} />
      <ResourceList
        resource={greetings}
        empty={
          <EmptyState
            icon="gift-outline"
            tint="pink"
            title={t('greetings.empty.title')}
            description={t('greetings.empty.description')}
          />
        }
        renderItem={(greeting) => <GreetingCard greeting={greeting} />}
      />
    </Screen>
  );
}
