import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type Contact, ContactRow, useContactSearch } from '@/features/contacts';
import { showToast } from '@/shared/feedback';
import { spacing } from '@/shared/theme';
import {
  Button,
  EmptyState,
  Footer,
  Header,
  NoMatchesState,
  ResourceList,
  RowGroupItem,
  Screen,
  SearchField,
  SectionTitle,
  Text,
} from '@/shared/ui';
import { GROUP_MAX_MEMBER_COUNT } from '@domain/chats';

import { SelectedMembers } from './SelectedMembers';

interface MemberPickerProps {
  title: string;
  hint: string;
  /** The employees who are already in the chat. They are not listed, and count against its limit. */
  memberIds: string[];
  isSubmitting?: boolean;
  getSubmitLabel: (selectedCount: number) => string;
  onSubmit: (selectedIds: string[]) => void;
}

/** The sort is stable, so each department keeps the order by name. */
function sortByDepartment(contacts: Contact[]): Contact[] {
  return contacts.sort(
    (first, second) =>
      Number(first.department > second.department) - Number(first.department < second.department),
  );
}

/** Lists colleagues by department, or by relevance during a search. */
export function MemberPicker({
  title,
  hint,
  memberIds,
  isSubmitting,
  getSubmitLabel,
  onSubmit,
}: MemberPickerProps) {
  const { t } = useTranslation();
  const [queryText, setQueryText] = useState('');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const search = useContactSearch(queryText);
  const isSearching = search.query.length > 0;

  const contacts = useMemo(() => {
    const excludedIds = new Set(memberIds);
    const candidates = search.data?.filter(({ id }) => !excludedIds.has(id));
    return candidates && !isSearching ? sortByDepartment(candidates) : candidates;
  }, [search.data, memberIds, isSearching]);

  function toggleSelection(employeeId: string) {
    if (selectedIds.includes(employeeId)) {
      setSelectedIds(selectedIds.filter((id) => id !== employeeId));
    } else if (memberIds.length + selectedIds.length >= GROUP_MAX_MEMBER_COUNT) {
      showToast('error', t('errors.groupTooLarge'));
    } else {
      setSelectedIds([...selectedIds, employeeId]);
    }
  }

  function areInOneSection(contact: Contact, neighbor: Contact | undefined): boolean {
    return !!neighbor && (isSearching || neighbor.department === contact.department);
  }

  function renderContact(contact: Contact, index: number) {
    const isFirst = !areInOneSection(contact, contacts?.[index - 1]);
    return (
      <View style={isFirst && styles.section}>
        {isFirst && !isSearching && <SectionTitle title={contact.department} />}
        <RowGroupItem isFirst={isFirst} isLast={!areInOneSection(contact, contacts?.[index + 1])}>
          <ContactRow
            contact={contact}
            query={search.query}
            isChecked={selectedIds.includes(contact.id)}
            onPress={toggleSelection}
          />
        </RowGroupItem>
      </View>
    );
  }

  return (
    <Screen>
      <Header title={title}>
        <SearchField
          value={queryText}
          placeholder={t('contacts.searchPlaceholder')}
          onChange={setQueryText}
        />
      </Header>
      <ResourceList
        resource={{ ...search, data: contacts }}
        layout="grouped"
        scrollResetKey={search.query}
        header={
          <Text variant="meta" color="muted">
            {hint}
          </Text>
        }
        empty={
          isSearching ? (
            <NoMatchesState />
          ) : (
            <EmptyState
              icon="people-outline"
              title={t('chats.picker.empty.title')}
              description={t('chats.picker.empty.description')}
            />
          )
        }
        renderItem={renderContact}
      />
      {selectedIds.length > 0 && (
        <Footer>
          <SelectedMembers employeeIds={selectedIds} onDeselect={toggleSelection} />
          <Button
            label={getSubmitLabel(selectedIds.length)}
            isLoading={isSubmitting}
            onPress={() => onSubmit(selectedIds)}
          />
        </Footer>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { paddingTop: spacing.lg } });
