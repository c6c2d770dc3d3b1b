import { getErrorReason } from '@/shared/errors';
import { useLocale } from '@/shared/i18n';
import type { ScreenProps } from '@/shared/routes';
import { Header, ResourceView, Screen } from '@/shared/ui';
import { localizePost } from '@domain/posts';

import { PostView } from '../components/detail/PostView';
import { usePost } from '../hooks/usePosts';

/** News detail and Event detail. */
export function PostScreen({ route }: ScreenProps<'Post'>) {
  const locale = useLocale();
  const resource = usePost(route.params.postId);
  // A shown post draws its own header. The listener of an unpublished post is denied.
  const isPostShown = !!resource.data && getErrorReason(resource.error) !== 'permissionDenied';

  return (
    <Screen>
      {!isPostShown && <Header title="" />}
      <ResourceView resource={resource}>
        {(post) => <PostView post={localizePost(post, locale)} />}
      </ResourceView>
    </Screen>
  );
}
