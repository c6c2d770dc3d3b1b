import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme';
import { Button } from '@/shared/ui';
import { useNow } from '@/shared/useNow';

import type { PostFormState } from '../../hooks/usePostForm';

interface PostFormButtonsProps {
  form: PostFormState;
  isPublished: boolean;
  isDisabled: boolean;
}

export function PostFormButtons({ form, isPublished, isDisabled }: PostFormButtonsProps) {
  const { t } = useTranslation();
  const now = useNow();
  const isScheduled = (form.values.publishAt ?? now) > now;

  function getButtonProps({ published }: { published: boolean }) {
    const isLoading = form.isSubmitting && form.values.published === published;
    return {
      isLoading,
      isDisabled: isDisabled || (form.isSubmitting && !isLoading),
      onPress: () => form.submitPost({ published }),
    };
  }

  if (isPublished) {
    return <Button {...getButtonProps({ published: true })} label={t('common.save')} />;
  }
  return (
    <View style={styles.row}>
      <View style={styles.cell}>
        <Button
          {...getButtonProps({ published: false })}
          label={t('editor.actions.saveDraft')}
          variant="neutral"
        />
      </View>
      <View style={styles.cell}>
        <Button
          {...getButtonProps({ published: true })}
          label={t(isScheduled ? 'editor.actions.schedule' : 'editor.actions.publish')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1 },
});
