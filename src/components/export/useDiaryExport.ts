import { useEffect, useRef, useState } from 'react';

import { useAccount } from '../../contexts/AccountContext';
import { usePlatform } from '../../contexts/PlatformContext';
import { useToaster } from '../../contexts/ToastContext';
import { createExportFile, type ExportFormat } from '../../services/export/createExportFile';

const UNAVAILABLE_MESSAGE =
  'This phone cannot share files. Sign in on another phone to export your diary.';
const FAILURE_MESSAGE =
  'The file could not be made. Check that your phone has free space, then try again.';

interface ExportProgress {
  format: ExportFormat;
  fraction: number;
}

interface DiaryExport {
  /** `null` while no export is running. */
  progress: ExportProgress | null;
  startExport: (format: ExportFormat) => Promise<void>;
}

export function useDiaryExport(): DiaryExport {
  const account = useAccount();
  const { clock, documents } = usePlatform();
  const toaster = useToaster();
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const abortController = useRef<AbortController>(null);

  // Aborts on unmount, so that the share sheet cannot open over another screen.
  useEffect(() => () => abortController.current?.abort(), []);

  async function startExport(format: ExportFormat): Promise<void> {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    const onProgress = (fraction: number) => setProgress({ format, fraction });

    toaster.dismiss();
    onProgress(0);
    try {
      const file = createExportFile(account, clock, format, { onProgress, signal });
      const outcome = await documents.shareFile(file);
      if (outcome === 'unavailable') toaster.showError(UNAVAILABLE_MESSAGE);
    } catch {
      if (!signal.aborted) toaster.showError(FAILURE_MESSAGE);
    } finally {
      setProgress(null);
    }
  }

  return { progress, startExport };
}
