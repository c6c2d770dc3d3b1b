import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PostCover } from '@/features/feed';
import { useAction } from '@/shared/data';
import { pickImage, uploadFile } from '@/shared/files';
import { spacing } from '@/shared/theme';
import { Card, IconBox, IconButton, ListRow, ProgressRow } from '@/shared/ui';

const COVER_MAX_DIMENSION = 1600;

interface CoverFieldProps {
  postId: string;
  value: string | null;
  onChange: (path: string | null) => void;
  onUploadingChange: (isUploading: boolean) => void;
}

export function CoverField({ postId, value, onChange, onUploadingChange }: CoverFieldProps) {
  const { t } = useTranslation();
  const [progress, setProgress] = useState<number>();

  function setUploading(isUploading: boolean) {
    setProgress(isUploading ? 0 : undefined);
    onUploadingChange(isUploading);
  }

  const upload = useAction(async () => {
    const image = await pickImage({ maxDimension: COVER_MAX_DIMENSION });
    if (!image) return;
    setUploading(true);
    await uploadFile(image, { purpose: 'cover', parentId: postId, onProgress: setProgress })
      .then(onChange)
      .finally(() => setUploading(false));
  });

  return (
    <Card padding="none">
      {value ? (
        <>
          <PostCover path={value} />
          <View style={styles.buttons}>
            <IconButton
              icon="image-outline"
              label={t('editor.form.replaceCover')}
              variant="floating"
              onPress={upload.run}
            />
            <IconButton
              icon="trash-outline"
              label={t('editor.form.removeCover')}
              variant="floating"
              onPress={() => onChange(null)}
            />
          </View>
        </>
      ) : (
        <ListRow
          leading={<IconBox name="image" tint="cyan" />}
          title={t('editor.form.addCover')}
          subtitle={t('editor.form.coverHint')}
          onPress={upload.run}
        />
      )}
      {upload.isRunning && progress !== undefined && (
        <ProgressRow progress={progress} label={t('editor.form.uploadingCover')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    gap: spacing.sm,
  },
});
