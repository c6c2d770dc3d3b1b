import type { Path, UseFormSetFocus } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type ControlledFieldProps, FormBirthDateField, FormTextField } from '@/shared/forms';
import { EMPLOYEE_FIELD_MAX_LENGTH, type EmployeeDetails } from '@domain/employees';

const TEXT_FIELDS = [
  { name: 'fullName', nextName: 'position', autoCapitalize: 'words', autoComplete: 'name' },
  { name: 'position', nextName: 'department', autoCapitalize: 'sentences', autoComplete: 'off' },
  { name: 'department', nextName: 'birthDate', autoCapitalize: 'sentences', autoComplete: 'off' },
] as const;

interface EmployeeDetailsFieldsProps<Values extends EmployeeDetails> extends Pick<
  ControlledFieldProps<Values>,
  'control'
> {
  setFocus: UseFormSetFocus<Values>;
}

export function EmployeeDetailsFields<Values extends EmployeeDetails>({
  control,
  setFocus,
}: EmployeeDetailsFieldsProps<Values>) {
  const { t } = useTranslation();
  return (
    <>
      {TEXT_FIELDS.map(({ name, nextName, ...inputProps }) => (
        <FormTextField
          key={name}
          {...inputProps}
          control={control}
          name={name as Path<Values>}
          label={t(`auth.details.${name}`)}
          maxLength={EMPLOYEE_FIELD_MAX_LENGTH}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus(nextName as Path<Values>)}
        />
      ))}
      <FormBirthDateField
        control={control}
        name={'birthDate' as Path<Values>}
        hint={t('auth.details.birthDateHint')}
      />
    </>
  );
}
