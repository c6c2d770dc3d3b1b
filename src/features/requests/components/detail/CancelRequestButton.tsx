import { useTranslation } from 'react-i18next';

import { useAction } from '@/shared/data';
import { Button, confirmAction } from '@/shared/ui';

import { cancelRequest } from '../../api/requestsApi';

export function CancelRequestButton({ requestId }: { requestId: string }) {
  const { t } = useTranslation();
  const cancellation = useAction(() => cancelRequest({ requestId }));
  return (
    <Button
      label={t('requests.cancel.action')}
      variant="outline"
      isLoading={cancellation.isRunning}
      onPress={() =>
        confirmAction({
          title: t('requests.cancel.title'),
          message: t('requests.cancel.message'),
          confirmLabel: t('requests.cancel.confirm'),
          cancelLabel: t('requests.cancel.dismiss'),
          onConfirm: cancellation.run,
        })
      }
    />
  );
}
