import { useTranslation } from 'react-i18next';

import { useContact } from '@/features/contacts';
import type { ScreenProps } from '@/shared/routes';
import { DetailSkeleton, Header, Screen } from '@/shared/ui';

import { GreetingForm } from '../components/GreetingForm';

export function GreetScreen({ route }: ScreenProps<'Greet'>) {
  const { t } = useTranslation();
  const recipient = useContact(route.params.employeeId);
  return (
    <Screen>
      <Header title={t('greetings.form.title')} />
      {recipient ? <GreetingForm recipient={recipient} /> : <DetailSkeleton />}
    </Screen>
  );
}
