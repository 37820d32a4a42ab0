import { pickLink } from './pickLink';

test('picks the link out of shared text', () => {
  expect(pickLink('Plum cake, so good\nhttps://cakes.example/plum')).toBe(
    'https://cakes.example/plum',
  );
});

test.each([
  ['  https://a.example/soup?id=3#card ', 'https://a.example/soup?id=3#card'],
  ['Try https://a.example/soup!', 'https://a.example/soup'],
  ['(see http://a.example/soup).', 'http://a.example/soup'],
  ['[Soup](https://a.example/soup)', 'https://a.example/soup'],
  ['“https://a.example/soup”', 'https://a.example/soup'],
  ['https://a.example/Pie_(savoury)', 'https://a.example/Pie_(savoury)'],
  ['Https://a.example/soup', 'Https://a.example/soup'],
  ['http://127.0.0.1:4000/soup', 'http://127.0.0.1:4000/soup'],
  ['a.example/soup', 'https://a.example/soup'],
  ['from www.a.example/soup, enjoy', 'https://www.a.example/soup'],
])('%s', (text, link) => {
  expect(pickLink(text)).toBe(link);
});

test.each([
  '',
  'leek soup',
  'https://',
  'ftp://a.example/soup',
  'ftp://www.a.example/soup',
  'javascript:alert(1)',
  'cook@a.example',
])('finds no link in "%s"', text => {
  expect(pickLink(text)).toBeNull();
});
