import { list } from './patterns';

const ROWS: [seconds: number, words: string][] = [
  [
    1,
    'second, seconds, sec, secs, sekunde, sekunden, sek, seconde, secondes, segundo, segundos, seg, secondi, seconden',
  ],
  [
    60,
    'minute, minutes, min, mins, mn, m, minuten, minuto, minutos, minuti, minuut, minuutjes',
  ],
  [900, 'viertelstunde, kwartier, kwartiertje'],
  [
    3600,
    'hour, hours, hr, hrs, h, stunde, stunden, std, heure, heures, hora, horas, ora, ore, uur, uren, uurtje',
  ],
  [
    86_400,
    'day, days, d, tag, tage, tagen, jour, jours, día, días, dia, dias, giorno, giorni, dagen',
  ],
];

/** Units of time in seven languages, with their length in seconds. */
export const TIME_WORDS = new Map(
  ROWS.flatMap(([seconds, words]) =>
    list(words).map(word => [word, seconds] as const),
  ),
);

/** Between the parts of one duration: "1 hour and 20 minutes". */
export const AND = list('and, &, und, et, y, e, en');
