import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme';
import { IconButton, Text, useBackButton } from '@/shared/ui';

interface StepHeaderProps {
  title: string;
  description: string;
  onBack: () => void;
}

export function StepHeader({ title, description, onBack }: StepHeaderProps) {
  const { t } = useTranslation();
  useBackButton(useIsFocused(), onBack);
  return (
    <>
      <IconButton icon="chevron-back" label={t('common.back')} variant="onBrand" onPress={onBack} />
      <View style={styles.texts}>
        <Text role="heading" variant="display" color="onPrimary">
          {title}
        </Text>
        <Text color="onPrimary">{description}</Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.sm, padding: spacing.sm, paddingTop: spacing.xxl },
});
