import type { ScreenProps } from '@/shared/routes';

import { EditorPostView } from '../components/console/EditorPostView';

export function EditorPostScreen({ route }: ScreenProps<'EditorPost'>) {
  return <EditorPostView postId={route.params.postId} />;
}
