import { useEffect } from 'react';
import { useServices } from '@/contexts/ServicesContext';

// Keeps the directory scan out of the first screen's render.
const STARTUP_DELAY_MS = 3000;

/** Deletes the photo files that an interrupted import, delete or restore left. */
export function useStorageReconciliation(): void {
  const { photoImport, photoStorage } = useServices();

  useEffect(() => {
    const timer = setTimeout(() => {
      Promise.all([
        photoImport.deleteTemporaryFiles(),
        photoStorage.reconcileStorage(),
      ]).catch((error: unknown) => {
        console.warn(
          'deleteTemporaryFiles or reconcileStorage failed; both run again at the next launch',
          error
        );
      });
    }, STARTUP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [photoImport, photoStorage]);
}
