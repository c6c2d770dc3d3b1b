import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAction } from '@/shared/data';
import { pickPdf, uploadFile } from '@/shared/files';
import { spacing } from '@/shared/theme';
import { Card, IconBox, ListRow, ProgressBar } from '@/shared/ui';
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
  const [progress, setProgress] = useState(0);
  const [uploadedDocument, setUploadedDocument] = useState<DocumentCardProps>();

  const upload = useAction(async () => {
    setProgress(0);
    const file = await pickPdf();
    if (!file) return;
    onUploadingChange(true);
    const path = await uploadFile(file, {
      purpose: 'document',
      parentId: request.id,
      onProgress: setProgress,
    }).finally(() => onUploadingChange(false));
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
        {upload.isRunning && (
          <ProgressBar progress={progress} label={t('requests.document.uploading')} />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.sm } });
