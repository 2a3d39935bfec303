import { parseReleaseApiUrl } from './apiUrl';

describe('parseReleaseApiUrl', () => {
  it('removes a trailing slash', () => {
    expect(parseReleaseApiUrl('https://api.example.com/')).toBe('https://api.example.com');
  });

  it.each(['http://api.example.com', '', undefined])('rejects %p', (url) => {
    expect(() => parseReleaseApiUrl(url)).toThrow('EXPO_PUBLIC_API_URL must start with https://');
  });
});
