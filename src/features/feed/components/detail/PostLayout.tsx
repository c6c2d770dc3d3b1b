import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  ANIMATION_DURATION_MS,
  createStyles,
  radius,
  size,
  spacing,
  useTheme,
} from '@/shared/theme';
import {
  columnStyle,
  Header,
  IconButton,
  RemoteImage,
  ScrollContent,
  useGoBack,
  useIsWide,
} from '@/shared/ui';

import { PostCover } from '../PostCover';

const COVER_HEIGHT_RATIO = 0.64;
const COVER_MAX_HEIGHT = 380;

interface PostLayoutProps extends PropsWithChildren {
  title: string;
  coverUrl: string | null;
}

/** The back button over the cover, with a scrim that keeps the status bar readable on any picture. */
function CoverControls() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const goBack = useGoBack();
  return (
    <>
      {isFocused && <StatusBar style="light" />}
      <LinearGradient
        colors={[colors.backdrop, 'transparent']}
        style={[styles.topBar, styles.scrim, { height: top + size.touchTarget }]}
      />
      <View style={[styles.backButton, { top: top + spacing.xs }]}>
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          variant="floating"
          onPress={goBack}
        />
      </View>
    </>
  );
}

/** On a phone, the cover takes the header's place until it is scrolled out. */
export function PostLayout({ title, coverUrl, children }: PostLayoutProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const coverHeight = Math.min(useWindowDimensions().width * COVER_HEIGHT_RATIO, COVER_MAX_HEIGHT);
  const headerOffset = coverHeight - radius.sheet - top - size.touchTarget;
  const isWide = useIsWide();
  const [isHeaderVisible, setIsHeaderVisible] = useState(false);

  if (coverUrl === null || isWide) {
    return (
      <>
        <Header title={title} />
        <ScrollContent>
          {coverUrl !== null && <PostCover path={coverUrl} isRounded />}
          {children}
        </ScrollContent>
      </>
    );
  }

  return (
    <View style={styles.container}>
      <ScrollView
        tabIndex={0}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsHeaderVisible(nativeEvent.contentOffset.y > headerOffset)
        }
      >
        <RemoteImage path={coverUrl} style={{ height: coverHeight }} />
        <View style={[styles.sheet, { paddingBottom: bottom }]}>
          <View style={styles.content}>{children}</View>
        </View>
      </ScrollView>
      {isHeaderVisible ? (
        <Animated.View
          entering={FadeIn.duration(ANIMATION_DURATION_MS)}
          exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
          style={styles.topBar}
        >
          <Header title={title} />
        </Animated.View>
      ) : (
        <CoverControls />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1 },
  sheet: {
    marginTop: -radius.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  content: { ...columnStyle, gap: spacing.lg, paddingVertical: spacing.xl },
  topBar: { position: 'absolute', top: 0, right: 0, left: 0 },
  scrim: { opacity: 0.55, pointerEvents: 'none' },
  backButton: { position: 'absolute', left: spacing.lg },
}));
