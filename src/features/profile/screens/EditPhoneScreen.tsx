import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField, SaveFormContent, useSaveForm } from '@/shared/forms';
import { useCurrentEmployee } from '@/shared/session';
import { Header, Screen } from '@/shared/ui';
import { formatPhone, phoneSchema } from '@domain/phones';

import { updateOwnEmployee } from '../api/profileApi';

const phoneFormSchema = z.object({ phone: phoneSchema });

export function EditPhoneScreen() {
  const { t } = useTranslation();
  const { phone } = useCurrentEmployee();
  const form = useSaveForm({
    schema: phoneFormSchema,
    defaultValues: { phone: phone ? formatPhone(phone) : '' },
    onSubmit: updateOwnEmployee,
  });

  return (
    <Screen>
      <Header title={t('profile.phone.title')} />
      <SaveFormContent form={form}>
        <FormTextField
          control={form.control}
          name="phone"
          label={t('profile.phone.label')}
          hint={t('profile.phone.hint')}
          placeholder="+7 900 123 45 67"
          keyboardType="phone-pad"
          autoComplete="tel"
          autoFocus
          onSubmitEditing={form.submit}
        />
      </SaveFormContent>
    </Screen>
  );
}
