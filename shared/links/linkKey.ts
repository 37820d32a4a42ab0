const LINK_PARTS = /^(?:https?:\/\/)?([^/?#]*)([^?#]*)(?:\?([^#]*))?(#.*)?/i;

/** Query fields that say how the reader came, not which page they read. */
const TRACKING =
  /^(?:utm_\w+|\w*clid|mc_[ce]id|pk_\w+|_ga|_gl|igsh(?:id)?|srsltid|epik|smid|ref|ref_src|si|amp)(?:=|$)/i;

/** Equal for two links to the same page. */
export function linkKey(url: string): string {
  const [, host = '', path = '', query = '', fragment = ''] =
    LINK_PARTS.exec(url.trim()) ?? [];
  const site = host.toLowerCase().replace(/^(?:www|m)\.|:(?:80|443)$/g, '');
  const page = decoded(path).replace(/(?:\/amp)?\/?$/, '');
  const fields = query
    .split('&')
    .filter(field => field && !TRACKING.test(field))
    .sort();
  // Single-page sites keep the page's address in the fragment.
  const route = /^#[!/]/.test(fragment) ? fragment : '';
  return `${site}${page}?${fields.join('&')}${route}`;
}

function decoded(path: string): string {
  try {
    return decodeURI(path);
  } catch {
    return path;
  }
}
