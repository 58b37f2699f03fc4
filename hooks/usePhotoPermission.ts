import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAdapters } from '@/contexts/ServicesContext';

interface PhotoPermission {
  /** True from a refused request until it is cleared or permission is granted. */
  isDenied: boolean;
  requestPermission: () => Promise<boolean>;
  clearDenial: () => void;
}

export function usePhotoPermission(): PhotoPermission {
  const { photoPicker } = useAdapters();
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    if (!isDenied) return undefined;
    const subscription = AppState.addEventListener('change', async state => {
      if (state === 'active' && (await photoPicker.hasPermission()))
        setIsDenied(false);
    });
    return () => subscription.remove();
  }, [isDenied, photoPicker]);

  async function requestPermission(): Promise<boolean> {
    const isGranted = await photoPicker.requestPermission();
    setIsDenied(!isGranted);
    return isGranted;
  }

  return { isDenied, requestPermission, clearDenial: () => setIsDenied(false) };
}
