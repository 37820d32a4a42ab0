import { createContext } from 'react';
import type { Device } from '../services/device/Device';
import { useProvided } from './useProvided';

export const DeviceContext = createContext<Device | null>(null);

export const useDevice = () =>
  useProvided(DeviceContext, 'useDevice needs a DataProvider');
