import type { admin as english } from '../en/admin';
import type { RussianTranslation } from '../types';

export const admin: RussianTranslation<typeof english> = {
  title: 'Управление',
  subtitle: 'Аккаунты, роли и настройки',
  errors: { lastAdmin: 'В компании должен остаться хотя бы один администратор.' },
};
