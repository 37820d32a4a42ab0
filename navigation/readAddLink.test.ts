import { readAddLink } from './readAddLink';

const PAGE = 'https://example.com/plum%20cake?id=7&print=1';

test.each([
  [`ladlebook://add?url=${encodeURIComponent(PAGE)}`, PAGE],
  [`ladlebook://add?from=mail&url=${encodeURIComponent(PAGE)}&x=1`, PAGE],
  [`ladlebook://add?url=${PAGE}`, PAGE],
  [`ladlebook://add?url=${encodeURIComponent(`So good\n${PAGE}`)}`, PAGE],
  ['ladlebook://add?url=100%', '100%'],
  ['ladlebook://add', ''],
  ['ladlebook://settings', null],
  [PAGE, null],
])('reads %s', (link, address) => {
  expect(readAddLink(link)).toBe(address);
});
