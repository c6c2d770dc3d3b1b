import { memo } from 'react';

import { Avatar, ListRow, SelectionMark } from '@/shared/ui';

import { HighlightedText } from './HighlightedText';
import type { SearchQuery } from '../search/searchQuery';
import type { Contact } from '../store/directoryStore';

export function ContactAvatar({ contact, size }: { contact: Contact | undefined; size?: number }) {
  return (
    <Avatar
      id={contact?.id ?? ''}
      name={contact?.fullName ?? ''}
      photoUrl={contact?.photoUrl}
      size={size}
    />
  );
}

interface ContactRowProps {
  contact: Contact;
  query?: SearchQuery;
  /** Marks the row whose detail a split view shows. */
  isSelected?: boolean;
  /** When defined, the row is a checkbox. */
  isChecked?: boolean;
  onPress: (employeeId: string) => void;
}

export const ContactRow = memo(function ContactRow({
  contact,
  query,
  isSelected,
  isChecked,
  onPress,
}: ContactRowProps) {
  const isCheckbox = isChecked !== undefined;
  return (
    <ListRow
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      leading={<ContactAvatar contact={contact} />}
      title={<HighlightedText text={contact.fullName} query={query} />}
      subtitle={
        <HighlightedText text={`${contact.position}\u00A0· ${contact.department}`} query={query} />
      }
      trailing={isCheckbox ? <SelectionMark isSelected={isChecked} /> : undefined}
      isSelected={isSelected}
      onPress={() => onPress(contact.id)}
    />
  );
});
