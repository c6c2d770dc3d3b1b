import { useTranslation } from 'react-i18next';

import { useContact } from '@/features/contacts';
import { useDateFormat } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/routes';
import {
  Button,
  ButtonRow,
  Footer,
  IconBox,
  ListRow,
  OfflineBanner,
  RowGroup,
  ScrollContent,
} from '@/shared/ui';
import { getPostStatus, type Post } from '@domain/posts';

import { usePostActions } from '../../hooks/usePostActions';
import { PostPreview } from '../PostPreview';

const STATUS_ICONS = {
  draft: { name: 'create', tint: 'gray' },
  scheduled: { name: 'time', tint: 'blue' },
  published: { name: 'checkmark-circle', tint: 'green' },
} as const;

export function PostManagement({ post }: { post: Post }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDateTime } = useDateFormat();
  const lastEditor = useContact(post.updatedById);
  const actions = usePostActions(post);
  const status = getPostStatus(post);
  const isEvent = post.kind === 'event';

  return (
    <>
      <ScrollContent>
        <OfflineBanner />
        <RowGroup>
          <ListRow
            leading={<IconBox {...STATUS_ICONS[status]} />}
            title={
              t(`editor.status.${status}`) +
              (post.published ? ` · ${formatDateTime(post.publishAt)}` : '')
            }
            subtitle={lastEditor && t('editor.lastEdit', { name: lastEditor.fullName })}
          />
          {(isEvent || post.mustRead) && (
            <ListRow
              leading={<IconBox name="people" tint="violet" />}
              title={t('editor.responses.title')}
              subtitle={t(`editor.responses.${isEvent ? 'eventSubtitle' : 'mustReadSubtitle'}`)}
              onPress={() => navigation.navigate('PostResponses', { postId: post.id })}
            />
          )}
        </RowGroup>
        <PostPreview post={post} />
        <Button
          label={t('editor.actions.delete')}
          icon="trash-outline"
          variant="outline"
          isLoading={actions.isDeleting}
          onPress={actions.confirmDelete}
        />
      </ScrollContent>
      <Footer>
        <ButtonRow>
          {post.published && (
            <Button
              label={t('editor.actions.unpublish')}
              variant="secondary"
              isLoading={actions.isUnpublishing}
              isDisabled={actions.isPublishing}
              onPress={actions.confirmUnpublish}
            />
          )}
          {!post.visible && (
            <Button
              label={t('editor.actions.publishNow')}
              isLoading={actions.isPublishing}
              isDisabled={actions.isUnpublishing}
              onPress={actions.confirmPublish}
            />
          )}
        </ButtonRow>
      </Footer>
    </>
  );
}
