import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type Contact,
  ContactRow,
  matchesQuery,
  parseQuery,
  useContactSearch,
  useDeactivatedContacts,
} from '@/features/contacts';
import { type ListResource, useSubscription } from '@/shared/data';
import { EmptyState, NoMatchesState, ResourceList, type SplitSelection } from '@/shared/ui';
import { grantableRoleSchema } from '@domain/admin';

import { subscribeToRoleHolders } from '../api/employeesApi';

interface EmployeeListProps {
  queryText: string;
  selection: SplitSelection;
}

function filterContacts(contacts: readonly Contact[] | undefined, queryText: string) {
  const query = parseQuery(queryText);
  return contacts
    ?.filter(({ fullName, position, department }) =>
      matchesQuery(`${fullName} ${position} ${department}`, query),
    )
    .sort((first, second) => (first.fullName < second.fullName ? -1 : 1));
}

function EmployeeList({
  resource,
  queryText,
  selection,
  empty,
}: EmployeeListProps & { resource: ListResource<Contact>; empty?: ReactElement }) {
  const query = parseQuery(queryText);
  return (
    <ResourceList
      resource={resource}
      layout="rows"
      scrollResetKey={queryText}
      empty={empty && query.length === 0 ? empty : <NoMatchesState />}
      renderItem={(contact) => (
        <ContactRow
          contact={contact}
          query={query}
          isSelected={contact.id === selection.selectedId}
          onPress={selection.selectItem}
        />
      )}
    />
  );
}

export function ActiveEmployeeList(props: EmployeeListProps) {
  return <EmployeeList {...props} resource={useContactSearch(props.queryText)} />;
}

/** Each row shows the employee's roles in place of their position. */
export function RoleHolderList(props: EmployeeListProps) {
  const { t } = useTranslation();
  const holders = useSubscription(subscribeToRoleHolders);
  const contacts = holders.data
    ?.filter((employee) => !employee.deactivated)
    .map((employee) => {
      const roles = grantableRoleSchema.options.filter((role) => employee.roles.includes(role));
      return {
        ...employee,
        position: roles.map((role) => t(`admin.roles.${role}.title`)).join(', '),
      };
    });
  return (
    <EmployeeList
      {...props}
      resource={{ ...holders, data: filterContacts(contacts, props.queryText) }}
    />
  );
}

export function DeactivatedEmployeeList(props: EmployeeListProps) {
  const { t } = useTranslation();
  const contacts = useDeactivatedContacts();
  return (
    <EmployeeList
      {...props}
      resource={{ ...contacts, data: filterContacts(contacts.data, props.queryText) }}
      empty={
        <EmptyState
          icon="person-remove-outline"
          tint="blue"
          title={t('admin.employees.noDeactivated.title')}
          description={t('admin.employees.noDeactivated.description')}
        />
      }
    />
  );
}
