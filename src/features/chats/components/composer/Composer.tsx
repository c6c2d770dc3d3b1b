import { memo, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { useAction } from '@/shared/data';
import { playHaptic } from '@/shared/feedback';
import { spacing } from '@/shared/theme';
import { IconButton, Text } from '@/shared/ui';
import type { Chat } from '@domain/chats';
import { countCodePoints } from '@domain/fields';
import { type Message, MESSAGE_MAX_LENGTH } from '@domain/messages';

import { AttachButton } from './AttachButton';
import { ComposerInput } from './ComposerInput';
import { DraftStrips } from './DraftStrips';
import { MentionSuggestions } from './MentionSuggestions';
import { completeMention, findTypedMention } from '../../composer/mentions';
import { isSubmittable, submitDraft } from '../../composer/submitDraft';
import { setDraftText, useDraft } from '../../store/draftStore';

const COUNTER_MIN_LENGTH = MESSAGE_MAX_LENGTH * 0.9;

function LengthCounter({ text }: { text: string }) {
  const { t } = useTranslation();
  const length = countCodePoints(text.trim());
  if (length < COUNTER_MIN_LENGTH) return null;

  const counter = `${length} / ${MESSAGE_MAX_LENGTH}`;
  const isTooLong = length > MESSAGE_MAX_LENGTH;
  return (
    <Text
      role={isTooLong ? 'alert' : undefined}
      variant="meta"
      color={isTooLong ? 'accent' : 'muted'}
      align="right"
      style={styles.counter}
    >
      {isTooLong ? `${t('errors.tooLong')} · ${counter}` : counter}
    </Text>
  );
}

/** Focuses the input when a reply or an edit starts, but not for one that a stored draft holds. */
function useFocusOnChange(targetMessageId: string | null) {
  const inputRef = useRef<TextInput>(null);
  const previousIdRef = useRef(targetMessageId);
  useEffect(() => {
    if (targetMessageId && targetMessageId !== previousIdRef.current) inputRef.current?.focus();
    previousIdRef.current = targetMessageId;
  }, [targetMessageId]);
  return inputRef;
}

interface ComposerProps {
  chat: Chat;
  /** The message that the draft replies to, when it is in the loaded range. */
  loadedOriginal: Message | undefined;
}

export const Composer = memo(function Composer({ chat, loadedOriginal }: ComposerProps) {
  const { t } = useTranslation();
  const draft = useDraft(chat.id);
  const { edit, file, replyToId } = draft;
  const text = edit?.text ?? draft.text;
  const inputRef = useFocusOnChange(edit?.messageId ?? replyToId);
  const submission = useAction(() => submitDraft(chat).then(playHaptic));

  const [selectionEnd, setSelectionEnd] = useState<number>();
  const cursor = selectionEnd ?? text.length;
  const typedMention = chat.kind === 'group' ? findTypedMention(text, cursor) : undefined;

  function insertMention(fullName: string) {
    setDraftText(chat, completeMention(text, cursor, fullName));
    setSelectionEnd(undefined);
    inputRef.current?.focus();
  }

  return (
    <View style={styles.composer}>
      {typedMention !== undefined && (
        <MentionSuggestions
          memberIds={chat.memberIds}
          queryText={typedMention}
          onSelect={insertMention}
        />
      )}
      <DraftStrips chat={chat} draft={draft} loadedOriginal={loadedOriginal} />
      <LengthCounter text={text} />
      <View style={styles.controls}>
        <AttachButton chat={chat} isDisabled={edit !== null} />
        <ComposerInput
          ref={inputRef}
          aria-label={t('chats.composer.placeholder')}
          placeholder={
            file && !edit ? t('chats.composer.captionPlaceholder') : t('chats.composer.placeholder')
          }
          value={text}
          onChangeText={(newText) => setDraftText(chat, newText)}
          onSelectionChange={({ nativeEvent }) => setSelectionEnd(nativeEvent.selection.end)}
        />
        <IconButton
          icon={edit ? 'checkmark' : 'arrow-up'}
          label={edit ? t('common.save') : t('chats.composer.send')}
          variant="primary"
          isDisabled={!isSubmittable(draft) || submission.isRunning}
          onPress={submission.run}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  composer: { flexShrink: 1 },
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  counter: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
