import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePost } from '@/features/feed';
import type { ScreenProps } from '@/shared/routes';
import { Header, ResourceView, Screen, Tabs } from '@/shared/ui';
import { rsvpSchema } from '@domain/postResponses';
import type { Post } from '@domain/posts';

import type { ResponseGroup } from '../api/responsesApi';
import { ResponseGroupList } from '../components/responses/ResponseGroupList';
import { UnacknowledgedList } from '../components/responses/UnacknowledgedList';

type ResponseTab = ResponseGroup | 'unacknowledged';

function getTabs({ kind, mustRead }: Post): ResponseTab[] {
  const rsvpTabs = kind === 'event' ? rsvpSchema.options : [];
  return mustRead ? [...rsvpTabs, 'acknowledged', 'unacknowledged'] : rsvpTabs;
}

export function PostResponsesScreen({ route }: ScreenProps<'PostResponses'>) {
  const { t } = useTranslation();
  const { postId } = route.params;
  const resource = usePost(postId);
  const [selectedTab, setSelectedTab] = useState<ResponseTab>();
  const tabs = resource.data ? getTabs(resource.data) : [];
  const tab = selectedTab ?? tabs[0] ?? 'acknowledged';

  return (
    <Screen>
      <Header title={t('editor.responses.title')}>
        <Tabs
          options={tabs.map((value) => ({ value, label: t(`editor.responses.groups.${value}`) }))}
          value={tab}
          onChange={setSelectedTab}
        />
      </Header>
      <ResourceView resource={resource}>
        {() =>
          tab === 'unacknowledged' ? (
            <UnacknowledgedList postId={postId} />
          ) : (
            <ResponseGroupList key={tab} postId={postId} group={tab} />
          )
        }
      </ResourceView>
    </Screen>
  );
}
