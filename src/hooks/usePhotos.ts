import { useQuery } from '@tanstack/react-query';
import noop from 'lodash-es/noop';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { FRESH_FOR } from '../constants/timing';
import { storedPhotoUri } from '../services/photoService';
import { useDevice, useRuntime } from './useRuntime';

/** Asks for the camera, and again on return from the phone's settings. Undefined while asking. */
export function useCameraPermission() {
  const { camera, links } = useDevice();
  const [isAllowed, setIsAllowed] = useState<boolean | undefined>(
    () => camera.hasPermission() || undefined,
  );
  // Android's prompt leaves and re-enters the app too, so asking at every return would loop.
  const isInSettings = useRef(false);

  useEffect(() => {
    function ask() {
      isInSettings.current = false;
      if (camera.hasPermission()) setIsAllowed(true);
      else camera.requestPermission().then(setIsAllowed, () => setIsAllowed(false));
    }
    ask();
    const returning = AppState.addEventListener('change', state => {
      if (state === 'active' && isInSettings.current) ask();
    });
    return () => returning.remove();
  }, [camera]);

  function openSettings() {
    isInSettings.current = true;
    links.settings().catch(noop);
  }
  return { isAllowed, openSettings };
}

/** Where a stored photo can be loaded from. That may expire, so it is kept only briefly. */
export function useStoredPhoto(key: string) {
  const runtime = useRuntime();
  return useQuery({
    queryKey: ['photo', key],
    queryFn: () => storedPhotoUri(runtime, key),
    networkMode: 'always',
    refetchOnReconnect: true,
    gcTime: FRESH_FOR,
    meta: { transient: true },
  });
}

/** Where a file on this phone can be loaded from, or undefined until that is known. */
export function useKeptFile(fileName: string): string | undefined {
  const { files } = useDevice();
  return useQuery({
    queryKey: ['keptFile', fileName],
    queryFn: () => files.uriOf(fileName),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: FRESH_FOR,
    meta: { transient: true },
  }).data;
}
