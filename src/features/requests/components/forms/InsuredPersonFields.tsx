import { useFieldArray, type UseFormSetFocus } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type ControlledFieldProps, FormBirthDateField, FormTextField } from '@/shared/forms';
import { useCurrentEmployee } from '@/shared/session';
import { spacing } from '@/shared/theme';
import {
  Avatar,
  Button,
  Card,
  Icon,
  IconButton,
  ListRow,
  RowGroup,
  Section,
  Text,
} from '@/shared/ui';
import { EMPLOYEE_FIELD_MAX_LENGTH } from '@domain/employees';
import { INSURANCE_MAX_RELATIVES, type InsuranceForm } from '@domain/requests';

interface InsuredPersonFieldsProps extends Pick<ControlledFieldProps<InsuranceForm>, 'control'> {
  setFocus: UseFormSetFocus<InsuranceForm>;
}

export function InsuredPersonFields({ control, setFocus }: InsuredPersonFieldsProps) {
  const { t } = useTranslation();
  const { id, fullName, photoUrl } = useCurrentEmployee();
  const { fields: relatives, append, remove } = useFieldArray({ control, name: 'relatives' });

  return (
    <Section title={t('requests.insurance.insuredPersons')}>
      <View style={styles.persons}>
        <RowGroup>
          <ListRow
            leading={<Avatar id={id} name={fullName} photoUrl={photoUrl} size={40} />}
            title={fullName}
            subtitle={t('requests.insurance.employee')}
            trailing={<Icon name="shield-checkmark" size={22} color="green" />}
          />
        </RowGroup>
        {relatives.map((relative, index) => (
          <Card key={relative.id} style={styles.persons}>
            <View style={styles.titleRow}>
              <Text role="heading" variant="headline" style={styles.title}>
                {t('requests.insurance.relative', { number: index + 1 })}
              </Text>
              <IconButton
                icon="trash-outline"
                label={t('requests.insurance.removeRelative', { number: index + 1 })}
                variant="muted"
                onPress={() => remove(index)}
              />
            </View>
            <FormTextField
              control={control}
              name={`relatives.${index}.fullName`}
              label={t('requests.insurance.relativeName')}
              maxLength={EMPLOYEE_FIELD_MAX_LENGTH}
              autoCapitalize="words"
              autoCorrect={false}
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => setFocus(`relatives.${index}.birthDate`)}
            />
            <FormBirthDateField control={control} name={`relatives.${index}.birthDate`} />
          </Card>
        ))}
        {relatives.length < INSURANCE_MAX_RELATIVES ? (
          <Button
            label={t('requests.insurance.addRelative')}
            icon="add"
            variant="secondary"
            onPress={() => append({ fullName: '', birthDate: '' })}
          />
        ) : (
          <Text variant="meta" color="muted" align="center">
            {t('requests.insurance.relativeLimit', { maxCount: INSURANCE_MAX_RELATIVES })}
          </Text>
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  persons: { gap: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', margin: -spacing.sm, marginLeft: 0 },
  title: { flex: 1 },
});
