import { useEffect, useState } from 'react';
import { useServices } from '@/services/context';
import { useOnForeground } from './use-app-state';

/** Prompts on mount, and checks again when the user returns from the system settings. */
export function useCameraPermission(): 'requesting' | 'granted' | 'denied' {
  const { camera } = useServices();
  const [isGranted, setIsGranted] = useState<boolean | undefined>(
    () => camera.hasPermission() || undefined,
  );

  useEffect(() => {
    camera.requestPermission().then(setIsGranted, () => setIsGranted(false));
  }, [camera]);
  useOnForeground(() => {
    if (camera.hasPermission()) setIsGranted(true);
  });

  if (isGranted === undefined) return 'requesting';
  return isGranted ? 'granted' : 'denied';
}
