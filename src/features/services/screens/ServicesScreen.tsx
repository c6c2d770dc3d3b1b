import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OwnRequestList } from '@/features/requests';
import { useAppNavigation } from '@/shared/routes';
import { spacing } from '@/shared/theme';
import { Button, Header, Screen, Text } from '@/shared/ui';

import { ServiceTiles } from '../components/ServiceTiles';
import { WorkTools } from '../components/WorkTools';

export function ServicesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen>
      <Header title={t('common.tabs.Services')} hasBackButton={false} />
      <OwnRequestList
        header={
          <>
            <View style={styles.sections}>
              <ServiceTiles />
              <WorkTools />
            </View>
            <View style={styles.titleRow}>
              <Text role="heading" variant="title">
                {t('services.myRequests')}
              </Text>
              <Button
                label={t('questions.own.title')}
                variant="text"
                onPress={() => navigation.navigate('MyQuestions')}
              />
            </View>
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.lg },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
