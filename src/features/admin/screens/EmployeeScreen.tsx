import type { ScreenProps } from '@/shared/routes';

import { EmployeeView } from '../components/EmployeeView';

export function EmployeeScreen({ route }: ScreenProps<'Employee'>) {
  return <EmployeeView employeeId={route.params.employeeId} />;
}
