import { useTranslation } from 'react-i18next';

import { useAction } from '@/shared/data';
import { playHaptic } from '@/shared/feedback';
import { Banner, Button } from '@/shared/ui';

import { saveOwnResponse } from '../../api/responsesApi';
import { useOwnResponse } from '../../hooks/useOwnResponse';

export function AcknowledgeAction({ postId }: { postId: string }) {
  const { t } = useTranslation();
  const response = useOwnResponse(postId);
  const acknowledgement = useAction(() =>
    saveOwnResponse(postId, { acknowledged: true }).then(playHaptic),
  );

  if (response?.acknowledged && !acknowledgement.isRunning) {
    return (
      <Banner icon="checkmark-circle" tint="green" title={t('feed.mustRead.confirmedNotice')} />
    );
  }
  return (
    <Button
      label={t('feed.mustRead.confirm')}
      icon="checkmark-circle-outline"
      isLoading={acknowledgement.isRunning}
      onPress={acknowledgement.run}
    />
  );
}
