import { linkKey } from './linkKey';

const PAGE = 'https://cakes.example/crème?id=3&lang=fr';

test.each([
  `${PAGE}&utm_source=mail`,
  `${PAGE}#recipe-card`,
  'http://www.Cakes.example/crème/?lang=fr&fbclid=x&id=3',
  'https://m.cakes.example:443/cr%C3%A8me/amp/?id=3&lang=fr',
])('%s is the same page', link => {
  expect(linkKey(link)).toBe(linkKey(PAGE));
});

test.each([
  'https://cakes.example/crème?id=4&lang=fr',
  'https://cakes.example/100%?id=3&lang=fr',
  'https://pies.example/crème?id=3&lang=fr',
  `${PAGE}#/recipes/9`,
])('%s is another page', link => {
  expect(linkKey(link)).not.toBe(linkKey(PAGE));
});
