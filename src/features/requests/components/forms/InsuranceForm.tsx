import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormContent, FormField, useAppForm } from '@/shared/forms';
import { useLocale } from '@/shared/i18n';
import { Button, RadioGroup } from '@/shared/ui';
import type { Company } from '@domain/company';
import { insuranceFormSchema } from '@domain/requests';

import { InsuredPersonFields } from './InsuredPersonFields';
import { RequestSubmitted } from './RequestSubmitted';
import { submitRequest } from '../../api/requestsApi';

export function InsuranceForm({ programs }: { programs: Company['insurancePrograms'] }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const [requestId] = useState(randomUUID);
  const form = useAppForm({
    schema: insuranceFormSchema,
    defaultValues: { programId: '', relatives: [] },
    errorFields: { programUnavailable: 'programId' },
    onSubmit: (payload) => submitRequest({ requestId, type: 'insurance', payload }),
  });
  if (form.formState.isSubmitSuccessful) return <RequestSubmitted requestId={requestId} />;

  const programOptions = programs.map(({ id, name, description }) => ({
    value: id,
    label: name[locale],
    description: description[locale],
  }));

  return (
    <FormContent
      hasUnsavedChanges={form.hasUnsavedChanges}
      footer={
        <Button label={t('requests.submit')} isLoading={form.isSubmitting} onPress={form.submit} />
      }
    >
      <FormField control={form.control} name="programId" title={t('requests.insurance.program')}>
        {(field) => <RadioGroup options={programOptions} {...field} />}
      </FormField>
      <InsuredPersonFields control={form.control} setFocus={form.setFocus} />
    </FormContent>
  );
}
