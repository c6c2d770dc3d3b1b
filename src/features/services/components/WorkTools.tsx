import { useTranslation } from 'react-i18next';

import { AdministrationRow } from '@/features/admin';
import { EditorConsoleRow } from '@/features/editor';
import { QuestionInboxRow } from '@/features/questions';
import { HrQueueRow } from '@/features/requests';
import { useHasRole } from '@/shared/session';
import { RowGroup, Section } from '@/shared/ui';

/** The screens that the employee's roles unlock. Renders nothing without such a role. */
export function WorkTools() {
  const { t } = useTranslation();
  const isEditor = useHasRole('editor');
  const isHr = useHasRole('hr');
  const isManager = useHasRole('manager');
  const isAdmin = useHasRole('admin');
  if (!isEditor && !isHr && !isManager && !isAdmin) return null;

  return (
    <Section title={t('services.workTools')}>
      <RowGroup>
        {isEditor && <EditorConsoleRow />}
        {isHr && <HrQueueRow />}
        {isManager && <QuestionInboxRow />}
        {isAdmin && <AdministrationRow />}
      </RowGroup>
    </Section>
  );
}
