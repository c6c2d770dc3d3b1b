import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTotalUnreadCount } from '@/features/chats';
import type { TabRoutes } from '@/shared/routes';
import { spacing } from '@/shared/theme';
import { Badge, Icon, Text, Touchable } from '@/shared/ui';

const TAB_ICONS = {
  Home: 'home',
  Services: 'grid',
  Chats: 'chatbubbles',
  Contacts: 'people',
  Profile: 'person-circle',
} as const;

export function TabButtons({
  state,
  navigation,
  style,
}: BottomTabBarProps & { style: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const unreadCount = useTotalUnreadCount();

  return (
    <View role="tablist" style={style}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'muted';
        const label = t(`common.tabs.${name}`);
        const count = name === 'Chats' ? unreadCount : 0;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            aria-label={count > 0 ? `${label}, ${t('common.unreadCount', { count })}` : label}
            style={styles.button}
            onPress={() => navigation.navigate(name)}
          >
            <Icon
              name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
              size={26}
              color={color}
            />
            <Text
              variant="caption"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
            >
              {label}
            </Text>
            <View style={styles.badge}>
              <Badge count={count} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  badge: {
    position: 'absolute',
    bottom: '50%',
    left: '50%',
    marginBottom: spacing.sm,
    marginLeft: spacing.xs,
  },
});
