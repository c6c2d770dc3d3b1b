import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { REQUEST_TYPE_ICONS } from '@/features/requests';
import { useAppNavigation } from '@/shared/routes';
import { radius, spacing } from '@/shared/theme';
import { Card, Icon, IconBox, Text } from '@/shared/ui';

/** Two tiles fit side by side in a 320-point window at the default font scale. */
const TILE_MIN_WIDTH = 136;

const REQUEST_TILES = [
  { type: 'insurance', routeName: 'InsuranceForm' },
  { type: 'certificate', routeName: 'CertificateForm' },
] as const;

function TileTexts({ service }: { service: 'insurance' | 'certificate' | 'question' }) {
  const { t } = useTranslation();
  return (
    <View style={styles.texts}>
      <Text variant="headline">{t(`services.${service}.title`)}</Text>
      <Text variant="meta" color="muted">
        {t(`services.${service}.description`)}
      </Text>
    </View>
  );
}

export function ServiceTiles() {
  const navigation = useAppNavigation();
  const flexBasis = TILE_MIN_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.grid}>
      {REQUEST_TILES.map(({ type, routeName }) => (
        <Card
          key={type}
          padding="none"
          style={[styles.tile, { flexBasis }]}
          onPress={() => navigation.navigate(routeName)}
        >
          <IconBox {...REQUEST_TYPE_ICONS[type]} size="large" />
          <TileTexts service={type} />
        </Card>
      ))}
      <Card
        padding="none"
        style={[styles.tile, styles.wideTile]}
        onPress={() => navigation.navigate('QuestionForm')}
      >
        <IconBox name="chatbox-ellipses" tint="violet" size="large" />
        <TileTexts service="question" />
        <Icon name="chevron-forward" size={18} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexGrow: 1,
    gap: spacing.md,
    paddingVertical: spacing.lg,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.tile,
  },
  wideTile: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.md,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});
