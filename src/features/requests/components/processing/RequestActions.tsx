import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, useGoBack } from '@/shared/ui';
import type { RequestStatus, RequestUpdate } from '@domain/requests';
import { isOpenStatus } from '@domain/requestTransitions';

type TargetStatus = RequestUpdate['status'];

interface RequestActionsProps {
  status: RequestStatus;
  pendingStatus: TargetStatus | undefined;
  hasInput: boolean;
  isDisabled: boolean;
  onSubmit: (status: TargetStatus) => void;
}

export function RequestActions({
  status,
  pendingStatus,
  hasInput,
  isDisabled,
  onSubmit,
}: RequestActionsProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();

  /** The button of the current status saves the comment and the document without changing it. */
  function getButtonProps(targetStatus: TargetStatus) {
    const isSave = targetStatus === 'submitted' || targetStatus === status;
    const isLoading = pendingStatus === targetStatus;
    return {
      label: isSave ? t('common.save') : t(`requests.process.actions.${targetStatus}`),
      isLoading,
      isDisabled: !isLoading && (isDisabled || !!pendingStatus || (isSave && !hasInput)),
      onPress: () => onSubmit(targetStatus),
    };
  }

  if (status === 'cancelled') {
    return <Button label={t('common.close')} variant="neutral" onPress={goBack} />;
  }
  if (!isOpenStatus(status)) return <Button {...getButtonProps(status)} />;
  return (
    <>
      <ButtonRow>
        <Button {...getButtonProps('in_progress')} variant="neutral" isCompact />
        <Button {...getButtonProps('rejected')} variant="secondary" isCompact />
      </ButtonRow>
      <Button {...getButtonProps('ready')} />
    </>
  );
}
