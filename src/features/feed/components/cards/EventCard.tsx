import { View } from 'react-native';

import { useDateFormat } from '@/shared/i18n';
import { createStyles, radius, spacing } from '@/shared/theme';
import { Card, Icon, type IconName, Text } from '@/shared/ui';
import type { EventDetails, Post } from '@domain/posts';

import { useEventSchedule } from '../../hooks/useEventSchedule';
import { MustReadChip } from '../MustReadChip';

function DetailLine({ icon, text }: { icon: IconName; text: string }) {
  const styles = useStyles();
  return (
    <View style={styles.detailLine}>
      <Icon name={icon} size={14} />
      <Text variant="meta" color="muted" numberOfLines={2} style={styles.texts}>
        {text}
      </Text>
    </View>
  );
}

interface EventCardProps {
  post: Post;
  event: EventDetails;
  onPress: () => void;
}

export function EventCard({ post, event, onPress }: EventCardProps) {
  const styles = useStyles();
  const { formatPattern } = useDateFormat();
  const { summary } = useEventSchedule(event);

  return (
    <Card padding="md" onPress={onPress}>
      {post.mustRead && <MustReadChip postId={post.id} />}
      <View style={styles.row}>
        <View style={styles.dateBox}>
          <Text variant="title" weight="bold" color="blue" maxFontSizeMultiplier={1.4}>
            {formatPattern(event.start, 'd')}
          </Text>
          <Text variant="overline" color="blue" maxFontSizeMultiplier={1.4}>
            {formatPattern(event.start, 'MMM').replace('.', '')}
          </Text>
        </View>
        <View style={styles.texts}>
          <Text variant="headline">{post.title}</Text>
          <DetailLine icon="time-outline" text={summary} />
          <DetailLine icon="location-outline" text={event.place} />
        </View>
        <Icon name="chevron-forward" size={18} />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ tints }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  dateBox: {
    minWidth: 56,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
    backgroundColor: tints.blue.fill,
  },
  texts: { flex: 1, gap: spacing.xxs },
  detailLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
