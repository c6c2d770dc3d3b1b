import { useTranslation } from 'react-i18next';

import { BirthdayStrip } from '@/features/greetings';
import { BrandSheet, EmptyState, ResourceList, Screen, SectionTitle } from '@/shared/ui';

import { FeedCard } from '../components/cards/FeedCard';
import { FeedSkeleton } from '../components/cards/FeedSkeleton';
import { HomeHeader } from '../components/HomeHeader';
import { useFeed } from '../hooks/usePosts';

export function HomeScreen() {
  const { t } = useTranslation();
  const feed = useFeed();
  return (
    <Screen>
      <HomeHeader />
      <BrandSheet>
        <ResourceList
          testID="feed"
          resource={feed}
          header={
            <>
              <BirthdayStrip />
              {!!feed.data?.length && <SectionTitle title={t('feed.title')} />}
            </>
          }
          skeleton={
            <>
              <SectionTitle title={t('feed.title')} />
              <FeedSkeleton />
            </>
          }
          empty={
            <EmptyState
              icon="newspaper-outline"
              title={t('feed.empty.title')}
              description={t('feed.empty.description')}
            />
          }
          getItemType={(post) => post.kind}
          renderItem={(post) => <FeedCard post={post} />}
        />
      </BrandSheet>
    </Screen>
  );
}
