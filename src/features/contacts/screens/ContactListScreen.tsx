import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/shared/routes';
import {
  EmptyState,
  Header,
  NoMatchesState,
  ResourceList,
  Screen,
  SearchField,
  SectionTitle,
  SplitView,
  useSplitSelection,
} from '@/shared/ui';

import { ContactRow } from '../components/ContactRow';
import { ContactView } from '../components/ContactView';
import { useContactSearch } from '../hooks/useContactSearch';

export function ContactListScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const selection = useSplitSelection(
    useCallback((employeeId) => navigation.navigate('Contact', { employeeId }), [navigation]),
  );
  const [queryText, setQueryText] = useState('');
  const search = useContactSearch(queryText);
  const count = search.data?.length ?? 0;
  const isSearching = search.query.length > 0;

  return (
    <SplitView
      selection={selection}
      placeholder={
        <EmptyState
          icon="people-outline"
          title={t('contacts.placeholder.title')}
          description={t('contacts.placeholder.description')}
        />
      }
      renderDetail={(employeeId) => <ContactView employeeId={employeeId} />}
    >
      <Screen>
        <Header title={t('common.tabs.Contacts')} hasBackButton={false}>
          <SearchField
            value={queryText}
            placeholder={t('contacts.searchPlaceholder')}
            onChange={setQueryText}
          />
        </Header>
        <ResourceList
          resource={search}
          layout="rows"
          scrollResetKey={search.query}
          header={
            count > 0 && (
              <SectionTitle
                title={
                  isSearching
                    ? t('contacts.matchCount', { count })
                    : t('contacts.colleagueCount', { count })
                }
              />
            )
          }
          empty={
            isSearching ? (
              <NoMatchesState />
            ) : (
              <EmptyState
                icon="people-outline"
                title={t('contacts.empty.title')}
                description={t('contacts.empty.description')}
              />
            )
          }
          renderItem={(contact) => (
            <ContactRow
              contact={contact}
              query={search.query}
              isSelected={contact.id === selection.selectedId}
              onPress={selection.selectItem}
            />
          )}
        />
      </Screen>
    </SplitView>
  );
}
