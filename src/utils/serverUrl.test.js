import { parseServerUrl } from './serverUrl';

test.each([
  ['shop.example.com', 'https://shop.example.com'],
  [' HTTPS://shop.example.com:8443/api/ ', 'https://shop.example.com:8443/api'],
])('completes %j', (text, expected) => {
  expect(parseServerUrl(text)).toBe(expected);
});

test.each([
  'http://shop.example.com',
  'my shop',
  'https://user@shop.example.com',
  '',
])('refuses %j', text => {
  expect(parseServerUrl(text)).toBeNull();
});
