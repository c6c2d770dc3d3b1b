import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAction } from '@/shared/data';
import { pickImage } from '@/shared/files';
import { useCurrentEmployee } from '@/shared/session';
import { createStyles, radius, spacing } from '@/shared/theme';
import { ActionSheet, Avatar, confirmAction, Icon, ProgressBar, Touchable } from '@/shared/ui';

import { setPhoto, uploadPhoto } from '../api/profileApi';

const PHOTO_MAX_DIMENSION = 512;

export function ProfilePhoto() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id, fullName, photoUrl } = useCurrentEmployee();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [progress, setProgress] = useState<number>();

  const removePhoto = useAction(() => setPhoto({ photoUrl: null }));
  const choosePhoto = useAction(async () => {
    const photo = await pickImage({ maxDimension: PHOTO_MAX_DIMENSION, isSquare: true });
    if (!photo) return;
    setProgress(0);
    await uploadPhoto(photo, setProgress).finally(() => setProgress(undefined));
  });

  function confirmRemoval() {
    confirmAction({
      title: t('profile.photo.removeTitle'),
      message: t('profile.photo.removeMessage'),
      confirmLabel: t('common.delete'),
      onConfirm: removePhoto.run,
    });
  }

  return (
    <>
      <View style={styles.ring}>
        <Avatar id={id} name={fullName} photoUrl={photoUrl} size={88} />
        {progress !== undefined && (
          <View style={styles.progress}>
            <ProgressBar progress={progress} label={t('profile.photo.uploading')} />
          </View>
        )}
        <Touchable
          aria-label={t('profile.photo.change')}
          style={StyleSheet.absoluteFill}
          onPress={() => setIsMenuOpen(true)}
        >
          <View style={styles.cameraMark}>
            <Icon name="camera" size={16} color="accent" />
          </View>
        </Touchable>
      </View>
      {isMenuOpen && (
        <ActionSheet
          title={t('profile.photo.title')}
          actions={[
            { label: t('profile.photo.choose'), icon: 'image-outline', onPress: choosePhoto.run },
            photoUrl !== null && {
              label: t('profile.photo.remove'),
              icon: 'trash-outline',
              isDestructive: true,
              onPress: confirmRemoval,
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  ring: {
    padding: spacing.xs,
    marginBottom: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.onPrimaryRing,
  },
  progress: {
    position: 'absolute',
    inset: spacing.xs,
    justifyContent: 'center',
    padding: spacing.lg,
    borderRadius: radius.full,
    backgroundColor: colors.backdrop,
  },
  cameraMark: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
}));
