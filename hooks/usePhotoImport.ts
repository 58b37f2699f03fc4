import { useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useShowToast } from '@/contexts/ToastContext';
import type { PhotoImportProgress } from '@/services/photoImport.service';
import { describeImportResult } from '@/services/photoImport/describeImportResult';
import { useJournalMutation } from './useJournalMutation';

export interface ActiveImport extends PhotoImportProgress {
  /** Absent after the first call, while the current photo finishes encoding. */
  cancelImport?: () => void;
}

interface PhotoImport {
  /** Null until the picker returns a selection. */
  activeImport: ActiveImport | null;
  /** Opens the picker, imports the selection and shows the result as a toast. */
  runImport: () => Promise<void>;
}

export function usePhotoImport(plantId: string): PhotoImport {
  const { photoImport } = useServices();
  const showToast = useShowToast();
  const importPhotos = useJournalMutation(
    photoImport.importPhotos.bind(photoImport)
  );
  const [activeImport, setActiveImport] = useState<ActiveImport | null>(null);

  async function runImport(): Promise<void> {
    const controller = new AbortController();

    function handleProgress(progress: PhotoImportProgress): void {
      setActiveImport({
        ...progress,
        cancelImport() {
          controller.abort();
          setActiveImport(progress);
        },
      });
    }

    try {
      const result = await importPhotos(plantId, {
        signal: controller.signal,
        onProgress: handleProgress,
      });
      const message = describeImportResult(result);
      if (message) showToast(message);
    } finally {
      setActiveImport(null);
    }
  }

  return { activeImport, runImport };
}
