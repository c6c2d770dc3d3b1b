import { useTranslation } from 'react-i18next';

import { usePost } from '@/features/feed';
import { useAppNavigation } from '@/shared/routes';
import { Header, IconButton, ResourceView, Screen } from '@/shared/ui';

import { PostManagement } from './PostManagement';

/** A stored post with its actions: a screen of its own on a phone, the detail pane on a tablet. */
export function EditorPostView({ postId }: { postId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const resource = usePost(postId);
  return (
    <Screen>
      <Header
        title={t('editor.preview.title')}
        actions={
          <IconButton
            icon="create-outline"
            label={t('common.edit')}
            isDisabled={!resource.data}
            onPress={() => navigation.navigate('PostForm', { postId })}
          />
        }
      />
      <ResourceView resource={resource}>{(post) => <PostManagement post={post} />}</ResourceView>
    </Screen>
  );
}
