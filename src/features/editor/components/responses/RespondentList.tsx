import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactRow, useContactLookup } from '@/features/contacts';
import type { ListResource } from '@/shared/data';
import { useAppNavigation } from '@/shared/routes';
import { ResourceList, SectionTitle } from '@/shared/ui';

interface RespondentListProps {
  /** Each item's id is an employee's. */
  resource: ListResource<{ id: string }>;
  count: number | undefined;
  empty: ReactElement;
}

export function RespondentList({ resource, count, empty }: RespondentListProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getContact = useContactLookup();
  const contacts = resource.data?.flatMap(({ id }) => getContact(id) ?? []);

  return (
    <ResourceList
      resource={{ ...resource, data: contacts }}
      layout="rows"
      header={!!count && <SectionTitle title={t('contacts.colleagueCount', { count })} />}
      empty={empty}
      renderItem={(contact) => (
        <ContactRow
          contact={contact}
          onPress={(employeeId) => navigation.navigate('Contact', { employeeId })}
        />
      )}
    />
  );
}
