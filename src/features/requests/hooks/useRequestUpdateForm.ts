import { useTranslation } from 'react-i18next';

import { showToast } from '@/shared/feedback';
import { useAppForm } from '@/shared/forms';
import { useGoBack } from '@/shared/ui';
import { DomainError } from '@domain/errors';
import { type RequestUpdate, requestUpdateSchema, type ServiceRequest } from '@domain/requests';
import { findUpdateError, isOpenStatus } from '@domain/requestTransitions';

import { updateRequest } from '../api/requestsApi';

/** The HR officer's form. It holds only unsaved input, so another officer's change never resets it. */
export function useRequestUpdateForm(request: ServiceRequest) {
  const { t } = useTranslation();
  const goBack = useGoBack();

  function reportSuccess({ status }: RequestUpdate) {
    if (status === 'submitted' || status === request.status) {
      showToast('success', t('common.saved'));
      return;
    }
    showToast('success', t(`requests.process.results.${status}`));
    if (!isOpenStatus(status)) goBack();
  }

  const form = useAppForm({
    schema: requestUpdateSchema,
    defaultValues: { status: 'submitted', comment: '', documentUrl: null },
    errorFields: { rejectionCommentRequired: 'comment', documentRequired: 'documentUrl' },
    async onSubmit(update) {
      const errorReason = findUpdateError(request, update);
      if (errorReason) throw new DomainError(errorReason, `Invalid update: to=${update.status}`);
      await updateRequest({ ...update, requestId: request.id, expectedRevision: request.revision });
      form.reset();
      reportSuccess(update);
    },
  });

  function submitWithStatus(status: RequestUpdate['status']) {
    form.setValue('status', status);
    form.submit();
  }

  const { status, comment, documentUrl } = form.watch();
  return {
    control: form.control,
    hasInput: comment !== '' || documentUrl !== null,
    /** The status that is being saved, if any. */
    pendingStatus: form.isSubmitting ? status : undefined,
    submitWithStatus,
  };
}
