/** For a link that is stored: friends see the link of a public recipe. */
export const withoutPassword = (url: string) =>
  url.replace(/^(\w+:\/\/)[^/?#]*@/, '$1');
