import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAction } from '@/shared/data';
import { pickPdf, uploadFile } from '@/shared/files';
import { spacing } from '@/shared/theme';
import { Card, IconBox, ListRow, ProgressRow } from '@/shared/ui';
import type { ServiceRequest } from '@domain/requests';

import { DocumentCard, type DocumentCardProps } from '../detail/DocumentCard';

interface DocumentFieldProps {
  request: ServiceRequest;
  /** The path of an uploaded PDF that is not yet saved in the request. */
  value: string | null;
  onChange: (path: string) => void;
  onUploadingChange: (isUploading: boolean) => void;
}

export function DocumentField({ request, value, onChange, onUploadingChange }: DocumentFieldProps) {
  const { t } = useTranslation();
  const [progress, setProgress] = useState<number>();
  const [uploadedDocument, setUploadedDocument] = useState<DocumentCardProps>();

  function setUploading(isUploading: boolean) {
    setProgress(isUploading ? 0 : undefined);
    onUploadingChange(isUploading);
  }

  const upload = useAction(async () => {
    const file = await pickPdf();
    if (!file) return;
    setUploading(true);
    const path = await uploadFile(file, {
      purpose: 'document',
      parentId: request.id,
      onProgress: setProgress,
    }).finally(() => setUploading(false));
    setUploadedDocument({ path, name: file.name, sizeBytes: file.sizeBytes });
    onChange(path);
  });

  const hasDocument = (value ?? request.documentUrl) !== null;
  return (
    <View style={styles.cards}>
      {uploadedDocument?.path === value && <DocumentCard {...uploadedDocument} />}
      <Card padding="none">
        <ListRow
          leading={<IconBox name={hasDocument ? 'swap-horizontal' : 'attach'} tint="gray" />}
          title={t(hasDocument ? 'requests.document.replace' : 'requests.document.attach')}
          titleColor="accent"
          subtitle={t(value ? 'requests.document.unsavedHint' : 'requests.document.sizeHint')}
          trailing={null}
          onPress={upload.run}
        />
        {upload.isRunning && progress !== undefined && (
          <ProgressRow progress={progress} label={t('requests.document.uploading')} />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.sm } });
