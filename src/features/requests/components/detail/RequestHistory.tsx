import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useContact } from '@/features/contacts';
import { useDateFormat } from '@/shared/i18n';
import { createStyles, radius, spacing, useTheme } from '@/shared/theme';
import { Button, Card, Icon, Section, SkeletonRows, Text } from '@/shared/ui';
import type { RequestEvent, ServiceRequest } from '@domain/requests';
import { getHistorySteps } from '@domain/requestTransitions';

import { useRequestEvents } from '../../hooks/useRequests';
import { STATUS_APPEARANCE } from '../appearance';

interface HistoryStepProps {
  event: RequestEvent;
  isByOwner: boolean;
  isLast: boolean;
}

function HistoryStep({ event, isByOwner, isLast }: HistoryStepProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDateTime } = useDateFormat();
  const officer = useContact(isByOwner ? null : event.actorId);
  const { icon, tint } = STATUS_APPEARANCE[event.toStatus];
  const backgroundColor = useTheme().tints[tint].fill;

  return (
    <View accessible style={styles.step}>
      <View style={styles.track}>
        <View style={[styles.marker, { backgroundColor }]}>
          <Icon name={icon} size={16} color={tint} />
        </View>
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.texts, !isLast && styles.spacedTexts]}>
        <Text weight="semibold">{t(`requests.status.${event.toStatus}`)}</Text>
        <Text variant="meta" color="muted">
          {formatDateTime(event.at)}
          {officer && ` · ${officer.fullName}`}
        </Text>
      </View>
    </View>
  );
}

export function RequestHistory({ request }: { request: ServiceRequest }) {
  const { t } = useTranslation();
  const { data: events, error, refresh } = useRequestEvents(request.id);

  function renderContent() {
    if (events) {
      return events.map((event, index) => (
        <HistoryStep
          key={event.id}
          event={event}
          isByOwner={event.actorId === request.employeeId}
          isLast={index === events.length - 1}
        />
      ));
    }
    if (!error) return <SkeletonRows rowCount={getHistorySteps(request.status).length} />;
    return (
      <>
        <Text color="muted" align="center">
          {t('requests.historyUnavailable')}
        </Text>
        <Button label={t('common.retry')} variant="text" onPress={refresh} />
      </>
    );
  }

  return (
    <Section title={t('requests.history')}>
      <Card>
        <View>{renderContent()}</View>
      </Card>
    </Section>
  );
}

const useStyles = createStyles(({ colors }) => ({
  step: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  marker: {
    width: spacing.xxxl,
    height: spacing.xxxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  texts: { flex: 1 },
  spacedTexts: { paddingBottom: spacing.xl },
}));
