import { deepEqual, equal, ok } from 'node:assert/strict';

import { getPackageName, readPhoneExport } from './phoneExport';

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const DEVELOPMENT_PACKAGES = /^(\.\/(dev|tests|e2e)|react-native-web|react-dom|@noble\/.*)$/;
const REPORTING_PACKAGES =
  /analytics|amplitude|appcenter|bugsnag|code-?push|crashlytics|datadog|firebase|mixpanel|posthog|segment|sentry|expo-(insights|notifications|observe|updates)/;

for (const platform of ['android', 'ios'] as const) {
  const { bytecode, modules } = readPhoneExport(platform);
  const packageNames = [...new Set(modules.map(({ path }) => getPackageName(path)))];
  const findPackages = (pattern: RegExp): string[] =>
    packageNames.filter((name) => pattern.test(name));

  equal(bytecode.toString('hex', 0, 8), HERMES_MAGIC_NUMBER, `${platform}: not Hermes bytecode`);
  for (const name of ['./src', 'react-native-maps']) {
    ok(packageNames.includes(name), `${platform}: the bundle lacks ${name}`);
  }
  deepEqual(findPackages(DEVELOPMENT_PACKAGES), []);
  deepEqual(findPackages(REPORTING_PACKAGES), []);
  console.log(`${platform}: Hermes bytecode, with no development, analytics or update code`);
}
