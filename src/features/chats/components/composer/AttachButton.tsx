import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/shared/data';
import { ActionSheet, IconButton } from '@/shared/ui';
import type { Chat } from '@domain/chats';
import type { Attachment } from '@domain/messages';

import { pickAttachment } from '../../composer/attachments';
import { setDraftFile } from '../../store/draftStore';
import { ATTACHMENT_ICONS } from '../message/icons';

export function AttachButton({ chat, isDisabled }: { chat: Chat; isDisabled: boolean }) {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const picking = useAction(async (kind: Attachment['kind']) => {
    const file = await pickAttachment(kind);
    if (file) setDraftFile(chat, file);
  });

  function createAction(kind: Attachment['kind'], label: string) {
    return { label, icon: ATTACHMENT_ICONS[kind], onPress: () => picking.run(kind) };
  }

  return (
    <>
      <IconButton
        icon="attach"
        label={t('chats.composer.attach')}
        variant="muted"
        isDisabled={isDisabled || picking.isRunning}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionSheet
          title={t('chats.composer.attach')}
          actions={[
            createAction('photo', t('chats.message.photo')),
            createAction('document', t('chats.composer.attachDocument')),
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
