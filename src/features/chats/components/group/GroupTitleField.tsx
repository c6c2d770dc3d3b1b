import { useTranslation } from 'react-i18next';

import { type ControlledFieldProps, FormTextField } from '@/shared/forms';
import { GROUP_TITLE_MAX_LENGTH } from '@domain/chats';

interface GroupTitleFieldProps extends Pick<ControlledFieldProps<{ title: string }>, 'control'> {
  onSubmit: () => void;
}

export function GroupTitleField({ control, onSubmit }: GroupTitleFieldProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={control}
      name="title"
      label={t('chats.group.titleLabel')}
      maxLength={GROUP_TITLE_MAX_LENGTH}
      autoFocus
      enterKeyHint="done"
      onSubmitEditing={onSubmit}
    />
  );
}
