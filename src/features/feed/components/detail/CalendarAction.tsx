import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useAction } from '@/shared/data';
import { Banner, Button } from '@/shared/ui';
import type { EventDetails, Post } from '@domain/posts';

import { useCalendarEntry } from '../../hooks/useCalendarEntry';

export function CalendarAction({ post, event }: { post: Post; event: EventDetails }) {
  const { t } = useTranslation();
  const { isAdded, isAdding, failure, addEntry } = useCalendarEntry(post, event);
  const { run: openSettings } = useAction(() => Linking.openSettings());
  const settingsAction = { label: t('common.openSettings'), onPress: openSettings };

  if (isAdded) {
    return <Banner icon="checkmark-circle" tint="green" title={t('feed.calendar.added')} />;
  }
  return (
    <>
      {failure && (
        <Banner
          icon="alert-circle"
          tint="amber"
          title={t(`feed.calendar.${failure}.title`)}
          description={t(`feed.calendar.${failure}.description`)}
          action={failure === 'permissionDenied' ? settingsAction : undefined}
        />
      )}
      <Button
        label={t('feed.calendar.add')}
        icon="calendar-outline"
        variant={post.mustRead ? 'secondary' : 'primary'}
        isLoading={isAdding}
        onPress={addEntry}
      />
    </>
  );
}
