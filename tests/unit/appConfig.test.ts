import createAppConfig from '../../app.config';

function readBuildSettings(environment: Record<string, string>) {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'development', ...environment });
  return createAppConfig().extra;
}

afterEach(() => jest.restoreAllMocks());

describe.each([
  { EAS_BUILD_PROFILE: 'production' },
  { EAS_BUILD_PROFILE: 'preview' },
  { NODE_ENV: 'production' },
])('a release build with %j', (environment) => {
  test.each(['', 'http://api.example.org', 'api.example.org', 'https://'])(
    'rejects API_URL=%j',
    (apiUrl) => {
      expect(() => readBuildSettings({ ...environment, API_URL: apiUrl })).toThrow(
        'API_URL must be an https:// URL',
      );
    },
  );

  test('accepts an HTTPS address', () => {
    const settings = readBuildSettings({ ...environment, API_URL: ' https://api.example.org ' });

    expect(settings?.apiUrl).toBe('https://api.example.org/');
  });
});

test('a development build needs no API_URL', () => {
  expect(readBuildSettings({ EAS_BUILD_PROFILE: 'development' })?.apiUrl).toBeUndefined();
});

test('a development build accepts an HTTP address', () => {
  expect(readBuildSettings({ API_URL: 'http://localhost:8000' })?.apiUrl).toBe(
    'http://localhost:8000/',
  );
});

test.each([
  ['', false],
  ['test-key', true],
])('ANDROID_MAPS_API_KEY=%j sets hasAndroidMapsKey to %s', (mapsKey, expected) => {
  expect(readBuildSettings({ ANDROID_MAPS_API_KEY: mapsKey })?.hasAndroidMapsKey).toBe(expected);
});
