import { useTranslation } from 'react-i18next';

import { useAction } from '@/shared/data';
import { showToast } from '@/shared/feedback';
import { Button, ButtonRow, confirmAction } from '@/shared/ui';
import type { ReviewAccountsInput } from '@domain/admin';

import { reviewAccounts } from '../api/employeesApi';

interface ReviewButtonsProps {
  employeeIds: string[];
  canDecline: boolean;
  /** The buttons of one card are smaller than those of the footer, which act on the selection. */
  isCompact?: boolean;
}

export function ReviewButtons({ employeeIds, canDecline, isCompact = false }: ReviewButtonsProps) {
  const { t } = useTranslation();
  const count = employeeIds.length;

  async function submitDecision(decision: ReviewAccountsInput['decision']) {
    await reviewAccounts({ employeeIds, decision });
    showToast('success', t(`admin.registrations.results.${decision}`, { count }));
  }

  const approve = useAction(() => submitDecision('approve'));
  const decline = useAction(() => submitDecision('decline'));

  function confirmDecline() {
    confirmAction({
      title: t('admin.registrations.declineTitle', { count }),
      message: t('admin.registrations.declineMessage'),
      confirmLabel: t('admin.registrations.decline'),
      onConfirm: decline.run,
    });
  }

  return (
    <ButtonRow>
      {canDecline && (
        <Button
          label={t('admin.registrations.decline')}
          variant="neutral"
          isCompact={isCompact}
          isLoading={decline.isRunning}
          onPress={confirmDecline}
        />
      )}
      <Button
        label={
          isCompact
            ? t('admin.registrations.approve')
            : t('admin.registrations.approveSelected', { count })
        }
        variant={isCompact ? 'positive' : 'primary'}
        isCompact={isCompact}
        isLoading={approve.isRunning}
        onPress={approve.run}
      />
    </ButtonRow>
  );
}
