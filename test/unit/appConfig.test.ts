import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';

/** Returns the configuration, with the native files that Expo would generate from it. */
function introspectConfig(variant?: string) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const config = JSON.parse(output);
  return { config, ...config._internal.modResults };
}

/** A blocked permission stays in the manifest, marked for removal. */
function getRequestedPermissions({ android }: ReturnType<typeof introspectConfig>) {
  return android.manifest.manifest['uses-permission']
    .map((element: { $: Record<string, string> }) => element.$)
    .filter((attributes: Record<string, string>) => attributes['tools:node'] !== 'remove')
    .map((attributes: Record<string, string>) => attributes['android:name']);
}

const release = introspectConfig();

test('requests no Android permission by default', () => {
  expect(getRequestedPermissions(release)).toEqual([]);
});

test('requests only the network in an Android development build', () => {
  expect(getRequestedPermissions(introspectConfig('development'))).toEqual([
    'android.permission.INTERNET',
  ]);
});

test('requests no iOS permission or entitlement', () => {
  const keys = Object.keys(release.ios.infoPlist);

  expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  expect(release.ios.entitlements).toEqual({});
});

test("leaves Android's device backup on", () => {
  expect(release.android.manifest.manifest.application[0].$['android:allowBackup']).toBe('true');
});

test('launches on black on Android', () => {
  expect(release.android.colors.resources.color).toEqual(
    expect.arrayContaining([
      { $: { name: 'splashscreen_background' }, _: '#000000' },
      { $: { name: 'activityBackground' }, _: '#000000' },
    ]),
  );
});

test('launches on black on iOS', () => {
  const [{ namedColor }] = release.ios.splashScreenStoryboard.document.resources;
  const { red, green, blue } = namedColor[0].color[0].$;

  expect([red, green, blue].map(Number)).toEqual([0, 0, 0]);
  expect(release.ios.infoPlist.RCTRootViewBackgroundColor).toBe(0xff000000);
});

test('has an opaque 1024-pixel icon, as the App Store requires', () => {
  const icon = PNG.sync.read(readFileSync(release.config.icon));

  expect([icon.width, icon.height, icon.alpha]).toEqual([1024, 1024, false]);
});

test.each(['foregroundImage', 'monochromeImage'])(
  'keeps the adaptive %s in the safe zone',
  (layer) => {
    const { data, width } = PNG.sync.read(readFileSync(release.config.android.adaptiveIcon[layer]));
    let markRadius = 0;
    for (let index = 0; index < width * width; index++) {
      if (data[index * 4 + 3] === 0) continue;
      const radius = Math.hypot((index % width) - width / 2, Math.floor(index / width) - width / 2);
      markRadius = Math.max(markRadius, radius);
    }

    expect(markRadius).toBeGreaterThan(0);
    expect((2 * markRadius) / width).toBeLessThanOrEqual(66 / 108);
  },
);
