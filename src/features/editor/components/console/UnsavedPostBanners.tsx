import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '@/shared/routes';
import { spacing } from '@/shared/theme';
import { Banner } from '@/shared/ui';

import { useUnsavedPostsStore } from '../../store/unsavedPostsStore';

/** Leads back to each form that was open when the app stopped. */
export function UnsavedPostBanners() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const inputsByFormKey = useUnsavedPostsStore((state) => state.inputsByFormKey);

  return Object.entries(inputsByFormKey).map(([formKey, { postId, kind, title }]) => (
    <Banner
      key={formKey}
      icon="create"
      tint="amber"
      title={t('editor.unsaved.title')}
      description={title}
      action={{
        label: t('editor.unsaved.resume'),
        onPress: () => navigation.navigate('PostForm', formKey === postId ? { postId } : { kind }),
      }}
      style={styles.banner}
    />
  ));
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.lg } });
