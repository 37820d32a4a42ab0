import { anyOf, list, pattern } from '../../../text/patterns';

const SUBJECTS = list(
  'subject, betreff, objet, asunto, oggetto, onderwerp, assunto',
);
const OTHER_HEADERS = list(`
  from, to, cc, date, sent, reply-to, von, an, datum, gesendet, de, à, envoyé, para, fecha, enviado, enviado el,
  da, a, data, inviato, van, aan, verzonden, enviada, enviada em`);
const SUBJECT = pattern`^${anyOf(SUBJECTS)} ?: (?:(?:re|fwd?|aw|wg|tr|rv|enc) ?: )*(.+)`;
const HEADER = pattern`^${anyOf([...SUBJECTS, ...OTHER_HEADERS])} ?: `;

const SENT_FROM = list(`
  sent from my, von meinem, envoyé de mon, envoyé depuis mon, enviado desde mi, inviato da, inviato dal mio,
  verstuurd vanaf mijn, verzonden vanaf mijn, enviado do meu`);
const NOTICES = list(`
  forwarded, forwarded message, begin forwarded message, original message, weitergeleitete nachricht, ursprüngliche nachricht,
  anfang der weitergeleiteten nachricht, message transféré, mensaje reenviado, messaggio inoltrato, doorgestuurd bericht, mensagem encaminhada,
  media omitted, image omitted, medien ausgeschlossen, bild weggelassen, médias omis, image absente, multimedia omitido, imagen omitida,
  media omessi, immagine omessa, media weggelaten, afbeelding weggelaten, mídia oculta, imagem ocultada`);
const WROTE = list(
  'wrote, schrieb, a écrit, escribió, ha scritto, schreef, escreveu',
);
const STAMPS = [
  pattern`^${anyOf(SENT_FROM)} (?:iphone|ipad|android|galaxy|samsung).{0,30}$`,
  pattern`^[-< ]{0,30}${anyOf(NOTICES)}[->: ]{0,30}$`,
  // "On 2 March 2026 at 09:14, Dad <dad@example.org> wrote:"
  pattern`^.{0,60}\d:\d\d.{0,100} ${anyOf(WROTE)}.{0,100}:$`,
  // A recipe card's scaling buttons.
  /^(?:(?:1\/2|½)x ?)?1x ?2x(?: ?[34]x)?$/i,
];

/** The lines without what a program wrote around them, such as a mail's header with its addresses. */
export function withoutEnvelope(pasted: readonly string[]) {
  const lines: string[] = [];
  let header: string[] = [];
  for (const line of [...pasted, '']) {
    if (HEADER.test(line)) {
      header.push(line);
      continue;
    }
    // By itself, "From: Gran" is the cook's own line.
    if (!header.some(field => SUBJECT.test(field) || /\w@/.test(field)))
      lines.push(...header);
    header = [];
    if (!STAMPS.some(stamp => stamp.test(line))) lines.push(line);
  }
  return {
    lines: lines.slice(0, -1),
    subjects: pasted.flatMap(line => SUBJECT.exec(line)?.[1] ?? []),
  };
}
