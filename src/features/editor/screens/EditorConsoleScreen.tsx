import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/shared/routes';
import {
  EmptyState,
  Header,
  IconButton,
  Screen,
  SplitView,
  Tabs,
  useSplitSelection,
} from '@/shared/ui';
import { POST_STATUSES, type PostStatus } from '@domain/posts';

import { EditorPostView } from '../components/console/EditorPostView';
import { PostKindSheet } from '../components/console/PostKindSheet';
import { PostList } from '../components/console/PostList';

export function EditorConsoleScreen({ navigation }: ScreenProps<'EditorConsole'>) {
  const { t } = useTranslation();
  const [status, setStatus] = useState<PostStatus>('published');
  const [isChoosingKind, setIsChoosingKind] = useState(false);
  const selection = useSplitSelection(
    useCallback((postId) => navigation.navigate('EditorPost', { postId }), [navigation]),
  );

  return (
    <SplitView
      selection={selection}
      placeholder={
        <EmptyState
          icon="newspaper-outline"
          tint="cyan"
          title={t('editor.placeholder.title')}
          description={t('editor.placeholder.description')}
        />
      }
      renderDetail={(postId) => <EditorPostView postId={postId} />}
    >
      <Screen>
        <Header
          title={t('editor.title')}
          actions={
            <IconButton
              icon="add"
              label={t('editor.create.title')}
              onPress={() => setIsChoosingKind(true)}
            />
          }
        >
          <Tabs
            options={POST_STATUSES.map((value) => ({ value, label: t(`editor.tabs.${value}`) }))}
            value={status}
            onChange={setStatus}
          />
        </Header>
        <PostList
          status={status}
          selectedId={selection.selectedId}
          onSelect={selection.selectItem}
          onCreate={() => setIsChoosingKind(true)}
        />
        {isChoosingKind && <PostKindSheet onClose={() => setIsChoosingKind(false)} />}
      </Screen>
    </SplitView>
  );
}
