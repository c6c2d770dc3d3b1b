import { useState } from 'react';

import { useAction } from '@/shared/data';
import { openRemoteFile } from '@/shared/files';
import { getFilePath } from '@domain/files';
import type { Attachment } from '@domain/messages';

/** Downloads a message's file and opens the system's sheet. `progress` is undefined while idle. */
export function useOpenAttachment(messageId: string, { name, contentType }: Attachment) {
  const [progress, setProgress] = useState(0);
  const { run, isRunning } = useAction(() => {
    setProgress(0);
    return openRemoteFile({ path: getFilePath(messageId), name, contentType }, setProgress);
  });
  return { openAttachment: run, progress: isRunning ? progress : undefined };
}
