import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { columnStyle } from './layoutHooks';
import { useDetailPane, useGoBack } from './splitSelection';
import { createStyles, size, spacing } from '../../theme';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';

interface HeaderProps extends PropsWithChildren {
  /** A string is centred; an element fills the space after the back button. */
  title: string | ReactElement;
  /** False on a tab's own screen. */
  hasBackButton?: boolean;
  actions?: ReactNode;
}

/** A screen's top bar. `children`, such as tabs or a search field, go under the title. */
export function Header({ title, hasBackButton = true, actions, children }: HeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const goBack = useGoBack();
  const isBesideList = useDetailPane()?.isBesideList ?? false;
  const backButton = hasBackButton && !isBesideList && (
    <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />
  );

  return (
    <View style={[styles.header, { paddingTop: top }]}>
      {typeof title === 'string' ? (
        <View style={styles.bar}>
          <View style={styles.side}>{backButton}</View>
          <Text
            role="heading"
            variant="title"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.4}
            style={styles.title}
          >
            {title}
          </Text>
          <View style={[styles.side, styles.actions]}>{actions}</View>
        </View>
      ) : (
        <View style={styles.bar}>
          {backButton}
          <View style={[styles.customTitle, !backButton && styles.indented]}>{title}</View>
          {actions}
        </View>
      )}
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  side: { flex: 1, minWidth: size.touchTarget, flexDirection: 'row', alignItems: 'center' },
  actions: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
  controls: { ...columnStyle, paddingHorizontal: 0 },
  customTitle: { flex: 1 },
  indented: { paddingLeft: spacing.md },
}));
