import { findWebUrl, splitLinks } from './links';

test('keeps the text around a link', () => {
  expect(splitLinks('(https://example.org/A_(b)).')).toEqual([
    { text: '(' },
    { text: 'https://example.org/A_(b)', url: 'https://example.org/A_(b)' },
    { text: ').' },
  ]);
});

test('links a bare domain over HTTPS', () => {
  expect(splitLinks('example.org')).toEqual([{ text: 'example.org', url: 'https://example.org' }]);
});

test.each(['file:///photo.jpg', 'ftp://example.org', 'javascript:alert(1)'])(
  'leaves %s as plain text',
  (text) => {
    expect(splitLinks(text)).toEqual([{ text }]);
  },
);

test.each([
  ['See example.org/a.', 'https://example.org/a'],
  ['Write to maya@example.org or open http://example.com', 'http://example.com'],
  ['http://localhost:8000', undefined],
  ['No link here', undefined],
])('findWebUrl(%p) returns %p', (text, expectedUrl) => {
  expect(findWebUrl(text)).toBe(expectedUrl);
});
