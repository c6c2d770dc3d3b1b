import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSubscription } from '@/shared/data';
import { FormTextField, SaveFormContent, useSaveForm } from '@/shared/forms';
import { getDeviceTimeZone } from '@/shared/i18n';
import { useCompany } from '@/shared/session';
import { Button, Header, ResourceView, Screen } from '@/shared/ui';
import {
  COMPANY_NAME_MAX_LENGTH,
  type CompanySettings,
  companySettingsSchema,
} from '@domain/admin';

import { subscribeToAllowedDomains, updateCompanySettings } from '../api/companyApi';

function CompanySettingsForm({ defaultValues }: { defaultValues: CompanySettings }) {
  const { t } = useTranslation();
  const form = useSaveForm({
    schema: companySettingsSchema,
    defaultValues,
    onSubmit: updateCompanySettings,
  });

  return (
    <SaveFormContent form={form}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('admin.company.name')}
        maxLength={COMPANY_NAME_MAX_LENGTH}
      />
      <FormTextField
        control={form.control}
        name="domains"
        label={t('admin.company.domains')}
        hint={t('admin.company.domainsHint')}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
      />
      <View>
        <FormTextField
          control={form.control}
          name="timeZone"
          label={t('admin.company.timeZone')}
          hint={t('admin.company.timeZoneHint')}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Button
          label={t('admin.company.useDeviceTimeZone')}
          icon="locate"
          variant="text"
          onPress={() =>
            form.setValue('timeZone', getDeviceTimeZone(), {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      </View>
    </SaveFormContent>
  );
}

export function CompanySettingsScreen() {
  const { t } = useTranslation();
  const company = useCompany();
  const allowedDomains = useSubscription(subscribeToAllowedDomains);
  const domains = allowedDomains.data?.domains.join('\n');
  const data =
    company && domains !== undefined
      ? { name: company.name, timeZone: company.timeZone, domains }
      : undefined;

  return (
    <Screen>
      <Header title={t('admin.company.title')} />
      <ResourceView resource={{ ...allowedDomains, data }}>
        {(settings) => <CompanySettingsForm defaultValues={settings} />}
      </ResourceView>
    </Screen>
  );
}
