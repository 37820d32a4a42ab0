import { pickLink } from '../shared/links/pickLink';

const ADD_LINK = /^ladlebook:\/\/add\/?(?:\?(?:[^&]*&)*?url=(.*))?$/is;

function decode(value: string) {
  // Not encoded at all, so its `&` and `%` belong to the page's address.
  if (/^https?:\/\//i.test(value)) return value;
  try {
    return decodeURIComponent(value.replace(/&.*/s, ''));
  } catch {
    return value;
  }
}

/** The address in `ladlebook://add?url=…`, or null for any other link. */
export function readAddLink(link: string): string | null {
  const match = ADD_LINK.exec(link);
  if (!match) return null;
  // Android's share sheet sends a whole message, with the address somewhere in it.
  const text = decode(match[1] ?? '');
  return pickLink(text) ?? text;
}
