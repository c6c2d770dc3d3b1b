import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactRow, useContact } from '@/features/contacts';
import { FormContent, FormField, FormTextField } from '@/shared/forms';
import { useAppNavigation } from '@/shared/routes';
import { RowGroup } from '@/shared/ui';
import { REQUEST_COMMENT_MAX_LENGTH, type ServiceRequest } from '@domain/requests';

import { DocumentField } from './DocumentField';
import { RequestActions } from './RequestActions';
import { useRequestUpdateForm } from '../../hooks/useRequestUpdateForm';
import { RequestDetails } from '../detail/RequestDetails';
import { RequestHistory } from '../detail/RequestHistory';

export function RequestUpdateForm({ request }: { request: ServiceRequest }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const employee = useContact(request.employeeId);
  const { control, hasInput, pendingStatus, submitWithStatus } = useRequestUpdateForm(request);
  const [isUploading, setIsUploading] = useState(false);

  return (
    <FormContent
      hasUnsavedChanges={(hasInput || isUploading) && !pendingStatus}
      footer={
        <RequestActions
          status={request.status}
          pendingStatus={pendingStatus}
          hasInput={hasInput}
          isDisabled={isUploading}
          onSubmit={submitWithStatus}
        />
      }
    >
      {employee && (
        <RowGroup>
          <ContactRow
            contact={employee}
            onPress={(employeeId) => navigation.navigate('Contact', { employeeId })}
          />
        </RowGroup>
      )}
      <RequestDetails request={request} />
      {/* Text typed before the owner cancelled stays on the screen. */}
      {(request.status !== 'cancelled' || hasInput) && (
        <>
          <FormField control={control} name="documentUrl" title={t('requests.document.title')}>
            {(field) => (
              <DocumentField {...field} request={request} onUploadingChange={setIsUploading} />
            )}
          </FormField>
          <FormTextField
            control={control}
            name="comment"
            label={t('requests.process.comment')}
            labelVariant="overline"
            placeholder={t('requests.process.commentPlaceholder')}
            hint={request.hrComment ? t('requests.process.commentReplaceHint') : undefined}
            maxLength={REQUEST_COMMENT_MAX_LENGTH}
            multiline
          />
        </>
      )}
      <RequestHistory request={request} />
    </FormContent>
  );
}
