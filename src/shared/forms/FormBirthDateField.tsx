import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { FormTextField, type FormTextFieldProps } from './FormTextField';

function insertDateSeparators(text: string): string {
  return text.replace(/^(\d{2})(\d{2})(\d{4})$/, '$1.$2.$3');
}

/** A date of birth is typed: a picker needs dozens of steps to reach a year decades ago. */
export function FormBirthDateField<Values extends FieldValues>(
  props: Omit<FormTextFieldProps<Values>, 'label'>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('common.birthDate')}
      placeholder={t('common.birthDatePlaceholder')}
      keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'}
      formatText={insertDateSeparators}
      {...props}
    />
  );
}
