import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { type Contact, ContactRow, useContactSearch } from '@/features/contacts';
import {
  EmptyState,
  Header,
  IconButton,
  NoMatchesState,
  ResourceList,
  Screen,
  SearchField,
  useBackButton,
} from '@/shared/ui';
import type { ServiceRequest } from '@domain/requests';

import { useEmployeeRequests } from '../../hooks/useRequests';

type RenderRequest = (request: ServiceRequest) => ReactElement;

interface EmployeeMatchesProps {
  queryText: string;
  onSelect: (employee: Contact) => void;
}

function EmployeeMatches({ queryText, onSelect }: EmployeeMatchesProps) {
  const search = useContactSearch(queryText);
  return (
    <ResourceList
      resource={search}
      layout="rows"
      scrollResetKey={search.query}
      empty={<NoMatchesState />}
      renderItem={(contact) => (
        <ContactRow contact={contact} query={search.query} onPress={() => onSelect(contact)} />
      )}
    />
  );
}

interface EmployeeRequestsProps {
  employeeId: string;
  renderRequest: RenderRequest;
}

function EmployeeRequests({ employeeId, renderRequest }: EmployeeRequestsProps) {
  const { t } = useTranslation();
  const requests = useEmployeeRequests(employeeId);
  return (
    <ResourceList
      resource={requests}
      empty={
        <EmptyState
          icon="file-tray-outline"
          tint="blue"
          title={t('requests.queue.employeeEmpty.title')}
          description={t('requests.queue.employeeEmpty.description')}
        />
      }
      renderItem={renderRequest}
    />
  );
}

interface QueueSearchProps {
  renderRequest: RenderRequest;
  onClose: () => void;
}

/** Finds an employee in the device's directory, then lists their requests in every status. */
export function QueueSearch({ renderRequest, onClose }: QueueSearchProps) {
  const { t } = useTranslation();
  const [search, setSearch] = useState<{ text: string; employeeId?: string }>({ text: '' });
  useBackButton(useIsFocused(), onClose);

  function selectEmployee({ id, fullName }: Contact) {
    Keyboard.dismiss();
    setSearch({ text: fullName, employeeId: id });
  }

  return (
    <Screen>
      <Header
        title={t('requests.queue.title')}
        actions={
          <IconButton icon="close" label={t('requests.queue.closeSearch')} onPress={onClose} />
        }
      >
        <SearchField
          value={search.text}
          placeholder={t('requests.queue.searchPlaceholder')}
          autoFocus
          onChange={(text) => setSearch({ text })}
        />
      </Header>
      {search.employeeId ? (
        <EmployeeRequests employeeId={search.employeeId} renderRequest={renderRequest} />
      ) : (
        <EmployeeMatches queryText={search.text} onSelect={selectEmployee} />
      )}
    </Screen>
  );
}
