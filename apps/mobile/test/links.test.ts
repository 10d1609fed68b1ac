import { resolveSearchText, resolveSystemUrl } from '../src/features/links/resolve-links';

const BASE_URL = 'https://example.com';

describe('resolveSearchText', () => {
  test.each([
    'knip-studio',
    ' Knip Studio ',
    '@knip-studio',
    'knip-studio.example.com',
    'www.knip-studio.example.com',
    'HTTPS://Knip-Studio.Example.com/?utm_source=instagram#top',
    'http://knip-studio.example.com:3000/confirm?start=10',
    'Boek hier (https://knip-studio.example.com). Groetjes!',
    'Zie example.com of knip-studio.example.com.',
    'https://l.example.org/?u=https%3A%2F%2Fknip-studio.example.com%2F&e=1',
  ])('resolves %j to the Business Page', (text) => {
    expect(resolveSearchText(text, BASE_URL)).toBe('/businesses/knip-studio');
  });

  test.each([
    '',
    'ab',
    'example.com',
    'www.example.com',
    'https://knip-studio.example.org',
    'https://knip-studio.example.com.example.org',
    'https://knip-studio.notexample.com',
  ])('refuses %j', (text) => {
    expect(resolveSearchText(text, BASE_URL)).toBeNull();
  });
});

describe('resolveSystemUrl', () => {
  test.each([
    ['https://demo.example.com', '/businesses/demo'],
    [
      'https://demo.example.com/time?serviceIds=a%2Cb&date=2027-06-08',
      '/businesses/demo/time?serviceIds=a%2Cb&date=2027-06-08',
    ],
    ['https://example.com/appointment/aB-_9-', '/appointment/aB-_9-'],
    ['https://demo.example.com/appointment/aB-_9', '/appointment/aB-_9'],
    ['https://example.com/waitlist/aB-_9', '/waitlist/aB-_9'],
  ])('maps %s to %s', (url, expectedHref) => {
    expect(resolveSystemUrl(url, BASE_URL)).toBe(expectedHref);
  });

  test.each(['kappersagenda://appointment/aB-_9', 'https://example.com/', '/calendar'])(
    'leaves %s to the router',
    (url) => {
      expect(resolveSystemUrl(url, BASE_URL)).toBe(url);
    },
  );
});
