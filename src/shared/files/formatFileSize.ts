import { i18n } from '../i18n';

export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  return kilobytes < 1024
    ? i18n.t('common.kilobytes', { size: kilobytes })
    : i18n.t('common.megabytes', { size: Math.round((kilobytes / 1024) * 10) / 10 });
}
