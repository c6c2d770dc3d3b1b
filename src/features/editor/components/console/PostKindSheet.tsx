import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/shared/routes';
import { ActionSheet } from '@/shared/ui';
import { postKindSchema } from '@domain/posts';

import { POST_KIND_ICONS } from './PostRow';

export function PostKindSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ActionSheet
      title={t('editor.create.title')}
      actions={postKindSchema.options.map((kind) => ({
        label: t(`editor.create.${kind}`),
        icon: POST_KIND_ICONS[kind].name,
        onPress: () => navigation.navigate('PostForm', { kind }),
      }))}
      onClose={onClose}
    />
  );
}
