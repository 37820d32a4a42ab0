import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../../contexts/DeviceContext';

type Access = 'asking' | 'granted' | 'denied' | 'unavailable';

/** Asks for the camera, and looks again when the cook comes back from the settings. */
export function useCameraAccess() {
  const device = useDevice();
  const [access, setAccess] = useState<Access>('asking');
  const [inForeground, setInForeground] = useState(true);
  // Android's permission dialog also ends with a return to the foreground.
  const wentToSettings = useRef(false);

  useEffect(() => {
    const ask = () =>
      void device.camera
        .requestAccess()
        .then(setAccess, () => setAccess('unavailable'));
    ask();
    const subscription = AppState.addEventListener('change', state => {
      setInForeground(state === 'active');
      if (state === 'active' && wentToSettings.current) {
        wentToSettings.current = false;
        ask();
      }
    });
    return () => subscription.remove();
  }, [device]);

  function openSettings() {
    wentToSettings.current = true;
    return device.openSettings();
  }
  return { access, inForeground, openSettings };
}
