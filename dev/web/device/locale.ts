import type { Device } from '../../../services/device/Device';

// Browsers don't tell the local currency.
const CURRENCY_BY_REGION: Record<string, string> = {
  AU: 'AUD',
  BR: 'BRL',
  CA: 'CAD',
  CH: 'CHF',
  GB: 'GBP',
  IN: 'INR',
  JP: 'JPY',
  US: 'USD',
};

const { locale: languageTag } = new Intl.NumberFormat().resolvedOptions();
const { region = '' } = new Intl.Locale(languageTag).maximize();

export const locale: Device['locale'] = {
  languageTag,
  currency: CURRENCY_BY_REGION[region] ?? 'EUR',
};
