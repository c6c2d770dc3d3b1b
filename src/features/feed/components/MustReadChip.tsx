import { useTranslation } from 'react-i18next';

import { Chip } from '@/shared/ui';

import { useOwnResponse } from '../hooks/useOwnResponse';

export function MustReadChip({ postId }: { postId: string }) {
  const { t } = useTranslation();
  return useOwnResponse(postId)?.acknowledged ? (
    <Chip icon="checkmark-circle" tint="gray" label={t('feed.mustRead.confirmed')} />
  ) : (
    <Chip icon="alert-circle" tint="amber" label={t('feed.mustRead.required')} />
  );
}
