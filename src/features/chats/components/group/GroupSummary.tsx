import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAction } from '@/shared/data';
import { useAppNavigation } from '@/shared/routes';
import { spacing } from '@/shared/theme';
import {
  Avatar,
  Button,
  confirmAction,
  IconBox,
  ListRow,
  RowGroup,
  SectionTitle,
  SwitchRow,
  Text,
} from '@/shared/ui';
import type { Chat } from '@domain/chats';

import { leaveGroup } from '../../api/chatsApi';
import { useChatIdentity } from '../../hooks/useChatIdentity';
import { useChatSettings } from '../../hooks/useChatSettings';

/** The part of the info panel above the members: the title, the settings and the actions. */
export function GroupSummary({ chat, isAdmin }: { chat: Chat; isAdmin: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { title, avatarProps } = useChatIdentity(chat);
  const { pin, mute } = useChatSettings(chat.id);
  const leaving = useAction(async () => {
    await leaveGroup({ chatId: chat.id });
    if (navigation.isFocused()) navigation.popToTop();
  });

  function confirmLeaving() {
    confirmAction({
      title: t('chats.group.leaveTitle'),
      message: t('chats.group.leaveMessage'),
      confirmLabel: t('chats.group.leaveConfirm'),
      onConfirm: leaving.run,
    });
  }

  return (
    <View style={styles.summary}>
      <View style={styles.identity}>
        <Avatar {...avatarProps} size={88} />
        <Text role="heading" variant="display" align="center">
          {title}
        </Text>
      </View>
      <RowGroup>
        <SwitchRow
          title={t('chats.settings.pin')}
          leading={<IconBox name="pin" tint="blue" size="small" />}
          value={pin.isOn}
          onChange={pin.onPress}
        />
        <SwitchRow
          title={t('chats.settings.mute')}
          subtitle={t('chats.settings.muteHint')}
          leading={<IconBox name="notifications-off" tint="amber" size="small" />}
          value={mute.isOn}
          onChange={mute.onPress}
        />
        {isAdmin && (
          <ListRow
            title={t('chats.group.addMembers')}
            leading={<IconBox name="person-add" tint="green" size="small" />}
            onPress={() => navigation.navigate('AddMembers', { chatId: chat.id })}
          />
        )}
      </RowGroup>
      <Button
        label={t('chats.group.leave')}
        icon="log-out-outline"
        variant="outline"
        isLoading={leaving.isRunning}
        onPress={confirmLeaving}
      />
      <SectionTitle title={t('chats.memberCount', { count: chat.memberIds.length })} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.lg },
  identity: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.sm },
});
