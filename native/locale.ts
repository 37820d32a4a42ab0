import { getCurrencies, getLocales } from 'react-native-localize';
import type { Device } from '../services/device/Device';

export const locale: Device['locale'] = {
  languageTag: getLocales()[0]?.languageTag ?? 'en',
  currency: getCurrencies()[0] ?? 'EUR',
};
