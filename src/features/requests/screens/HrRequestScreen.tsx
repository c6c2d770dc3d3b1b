import type { ScreenProps } from '@/shared/routes';

import { HrRequestView } from '../components/processing/HrRequestView';

export function HrRequestScreen({ route }: ScreenProps<'HrRequest'>) {
  return <HrRequestView requestId={route.params.requestId} />;
}
