import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StateIllustration } from './StateIllustration';
import { getErrorMessage, getErrorReason } from '../../errors';
import { spacing, type TintName } from '../../theme';
import type { IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';

interface EmptyStateProps {
  icon: IconName;
  tint?: TintName;
  title: string;
  description: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, tint = 'red', title, description, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <StateIllustration icon={icon} tint={tint} iconSize={40} />
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="muted" align="center" style={styles.description}>
        {description}
      </Text>
      {action && <Button {...action} variant="secondary" isCompact />}
    </View>
  );
}

export function NoMatchesState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      tint="blue"
      title={t('common.noMatches.title')}
      description={t('common.noMatches.description')}
    />
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  if (getErrorReason(error) === 'offline') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tint="amber"
        title={t('common.offlineState.title')}
        description={t('common.offlineState.description')}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.loadFailed')}
      description={getErrorMessage(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xxl,
  },
  illustration: { marginBottom: spacing.md },
  description: { maxWidth: 320, marginBottom: spacing.md },
});
