import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/shared/routes';
import { CountRow, IconBox } from '@/shared/ui';

import { countDrafts } from '../../api/postsApi';

export function EditorConsoleRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <CountRow
      leading={<IconBox name="newspaper" tint="cyan" />}
      title={t('editor.title')}
      subtitle={t('editor.subtitle')}
      fetchCount={countDrafts}
      onPress={() => navigation.navigate('EditorConsole')}
    />
  );
}
