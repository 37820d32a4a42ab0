import { roundMoney } from '../../shared/money/money';

/** Roughly what a euro buys. The stand-in's prices need only look right. */
const RATES = `
  0.35 KWD, 0.43 BHD OMR, 0.8 JOD, 0.85 GBP GIP FKP SHP, 0.95 CHF KYD,
  1.15 USD BMD BSD PAB, 1.5 SGD BND, 1.6 CAD, 1.75 AUD, 1.95 NZD AZN BAM, 2.1 AWG XCG,
  2.3 BBD BZD, 2.6 FJD TOP, 3.1 GEL WST XCD, 3.5 BYN TND, 4.2 AED ILS PEN PLN QAR SAR TMT,
  4.9 MYR PGK RON, 6.2 BRL LYD, 7.5 DKK, 8 BOB CNY TTD, 9 GTQ HKD MOP SBD, 11 MAD NOK SEK TJS,
  13 GHS, 17 BWP ERN MVR SCR, 20 LSL MDL MXN NAD SZL ZAR, 25 CUP CZK SLE STN ZMW, 30 HNL ZWG,
  36 THB TWD, 45 MRU NIO SRD UYU, 50 MUR TRY UAH, 56 EGP, 65 MKD PHP, 72 DOP MZN,
  80 AFN GMD, 95 ALL RUB, 100 BTN INR KGS, 117 CVE RSD XPF, 140 BDT ISK SYP VUV,
  150 DZD HTG KES, 165 ETB JPY NPR, 190 DJF JMD, 220 GYD LRD VES, 280 YER, 330 LKR PKR,
  390 HUF, 460 AMD KMF, 590 CRC KZT, 655 SOS XAF XOF, 690 SDG, 1050 AOA CLP KPW,
  1600 ARS IQD KRW NGN RWF, 2200 MMK MWK, 3000 BIF CDF TZS, 4200 COP KHR MNT UGX,
  5200 MGA SSP, 9000 GNF PYG, 14000 UZS, 19000 IDR,
  25000 LAK, 30000 VND, 48000 IRR, 100000 LBP`;

const PER_EURO = new Map(
  RATES.split(',').flatMap(entry => {
    const [rate, ...codes] = entry.trim().split(/\s+/);
    return codes.map(code => [code, Number(rate)] as const);
  }),
);

/** A price as someone would estimate it: 7.40, or 1200. */
export function priceIn(currency: string, euros: number): number {
  const exact = euros * (PER_EURO.get(currency) ?? 1);
  const rough =
    exact < 100 ? Math.ceil(exact * 10) / 10 : Number(exact.toPrecision(2));
  return roundMoney(rough, currency);
}
