import { useEffect } from 'react';
import { useDevice } from '../../contexts/DeviceContext';

export function useKeepAwake() {
  const { screen } = useDevice();
  useEffect(() => screen.keepAwake(), [screen]);
}
