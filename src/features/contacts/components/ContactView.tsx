import { useTranslation } from 'react-i18next';

import { Header, ResourceView, Screen, ScrollContent } from '@/shared/ui';

import { ContactActions } from './ContactActions';
import { ContactDetails } from './ContactDetails';
import { ContactSummary } from './ContactSummary';
import { useContact } from '../hooks/useContacts';
import { useDirectorySyncState } from '../hooks/useDirectorySync';
import { useDirectoryStore } from '../store/directoryStore';

/** The contact card: a screen of its own on a phone, the detail pane on a tablet. */
export function ContactView({ employeeId }: { employeeId: string }) {
  const { t } = useTranslation();
  const syncState = useDirectorySyncState();
  const isComplete = useDirectoryStore((state) => state.isComplete);
  const data = useContact(employeeId) ?? (isComplete ? null : undefined);

  return (
    <Screen>
      <Header title={t('contacts.card.title')} />
      <ResourceView resource={{ ...syncState, data }}>
        {(contact) => (
          <ScrollContent>
            <ContactSummary contact={contact} />
            {!contact.deactivated && (
              <>
                <ContactActions contact={contact} />
                <ContactDetails contact={contact} />
              </>
            )}
          </ScrollContent>
        )}
      </ResourceView>
    </Screen>
  );
}
