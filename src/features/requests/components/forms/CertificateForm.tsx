import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormContent, FormField, FormTextField, useAppForm } from '@/shared/forms';
import { Button, RadioGroup, SegmentedControl } from '@/shared/ui';
import {
  CERTIFICATE_KINDS,
  certificateFormSchema,
  DELIVERY_METHODS,
  REQUEST_COMMENT_MAX_LENGTH,
} from '@domain/requests';

import { CopyCountStepper } from './CopyCountStepper';
import { RequestSubmitted } from './RequestSubmitted';
import { submitRequest } from '../../api/requestsApi';

export function CertificateForm() {
  const { t } = useTranslation();
  const [requestId] = useState(randomUUID);
  const form = useAppForm({
    schema: certificateFormSchema,
    defaultValues: { kind: 'employment', copyCount: 1, delivery: 'paper', comment: '' },
    onSubmit: (payload) => submitRequest({ requestId, type: 'certificate', payload }),
  });
  if (form.formState.isSubmitSuccessful) return <RequestSubmitted requestId={requestId} />;

  const kindOptions = CERTIFICATE_KINDS.map((value) => ({
    value,
    label: t(`requests.certificate.kinds.${value}.label`),
    description: t(`requests.certificate.kinds.${value}.description`),
  }));
  const deliveryOptions = DELIVERY_METHODS.map((value) => ({
    value,
    label: t(`requests.certificate.delivery.${value}`),
  }));

  return (
    <FormContent
      hasUnsavedChanges={form.hasUnsavedChanges}
      footer={
        <Button label={t('requests.submit')} isLoading={form.isSubmitting} onPress={form.submit} />
      }
    >
      <FormField control={form.control} name="kind" title={t('requests.certificate.kindLabel')}>
        {({ value, onChange }) => (
          <RadioGroup
            options={kindOptions}
            value={value}
            onChange={(kind) => {
              onChange(kind);
              form.clearErrors('comment');
            }}
          />
        )}
      </FormField>
      <FormField control={form.control} name="copyCount">
        {(field) => <CopyCountStepper {...field} />}
      </FormField>
      <FormField
        control={form.control}
        name="delivery"
        title={t('requests.certificate.deliveryLabel')}
      >
        {(field) => <SegmentedControl options={deliveryOptions} {...field} />}
      </FormField>
      <FormTextField
        control={form.control}
        name="comment"
        label={t('requests.certificate.comment')}
        labelVariant="overline"
        placeholder={t('requests.certificate.commentPlaceholder')}
        maxLength={REQUEST_COMMENT_MAX_LENGTH}
        multiline
      />
    </FormContent>
  );
}
