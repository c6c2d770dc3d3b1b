import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme';
import { Card, IconBox, LinkedText, Section, Text } from '@/shared/ui';
import type { ServiceRequest } from '@domain/requests';

import { DocumentCard } from './DocumentCard';
import { InsuredPersons } from './InsuredPersons';
import { useRequestDescription } from '../../hooks/useRequestDescription';
import { REQUEST_TYPE_ICONS } from '../appearance';
import { RequestStatusChip } from '../RequestStatusChip';

/** What was asked and what HR has saved, as both the employee and HR see it. */
export function RequestDetails({ request }: { request: ServiceRequest }) {
  const { t } = useTranslation();
  const { title, details } = useRequestDescription(request);
  const { type, payload, documentUrl, documentInfo, hrComment } = request;

  return (
    <>
      <Card style={styles.summary}>
        <View style={styles.titleRow}>
          <IconBox {...REQUEST_TYPE_ICONS[type]} size="large" />
          <View style={styles.texts}>
            <Text role="heading" variant="cardTitle">
              {title}
            </Text>
            <View style={styles.statusRow}>
              <Text variant="meta" color="muted">
                {details}
              </Text>
              <RequestStatusChip status={request.status} />
            </View>
          </View>
        </View>
        {type === 'certificate' && payload.comment !== '' && (
          <Text selectable color="muted">
            {payload.comment}
          </Text>
        )}
      </Card>
      {documentUrl !== null && documentInfo && (
        <DocumentCard path={documentUrl} {...documentInfo} />
      )}
      {hrComment !== null && (
        <Section title={t('requests.hrComment')}>
          <Card>
            <Text selectable>
              <LinkedText text={hrComment} />
            </Text>
          </Card>
        </Section>
      )}
      {type === 'insurance' && (
        <InsuredPersons employeeId={request.employeeId} relatives={payload.relatives} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
