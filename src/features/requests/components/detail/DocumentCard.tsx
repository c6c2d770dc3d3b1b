import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/shared/data';
import { formatFileSize, openRemoteFile } from '@/shared/files';
import { Button, Card, IconBox, ListRow, ProgressRow } from '@/shared/ui';

export interface DocumentCardProps {
  path: string;
  name: string;
  sizeBytes: number;
}

export function DocumentCard({ path, name, sizeBytes }: DocumentCardProps) {
  const { t } = useTranslation();
  const [progress, setProgress] = useState(0);
  const download = useAction(() => {
    setProgress(0);
    return openRemoteFile({ path, name, contentType: 'application/pdf' }, setProgress);
  });

  return (
    <Card padding="none">
      <ListRow
        leading={<IconBox name="document" tint="red" />}
        title={name}
        subtitle={formatFileSize(sizeBytes)}
        trailing={
          <Button
            label={t('requests.document.open')}
            variant="secondary"
            isCompact
            isDisabled={download.isRunning}
            onPress={download.run}
          />
        }
      />
      {download.isRunning && (
        <ProgressRow progress={progress} label={t('requests.document.downloading')} />
      )}
    </Card>
  );
}
