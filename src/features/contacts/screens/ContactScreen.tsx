import type { ScreenProps } from '@/shared/routes';

import { ContactView } from '../components/ContactView';

export function ContactScreen({ route }: ScreenProps<'Contact'>) {
  return <ContactView employeeId={route.params.employeeId} />;
}
