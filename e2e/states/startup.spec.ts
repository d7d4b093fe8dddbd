import { defineState } from '../support/defineState';

defineState('startup-splash', async (app) => {
  await app.launchApp({ device: { storageFault: 'hangs' } });
});

defineState('startup-storage-unreadable', async (app) => {
  await app.launchApp({ device: { storageFault: 'keyStoreFails' } });
  await app.getText(app.t('storage.unreadableTitle')).waitFor();
});

defineState('startup-key-lost', async (app) => {
  await app.launchApp({ device: { encryptionKey: null } });
  await app.getText(app.t('storage.keyLostTitle')).waitFor();
});

defineState('startup-unexpected-error', async (app) => {
  // Home reads the time while it renders, so a missing Date method makes it throw.
  const restoreMethod = await app.page.evaluateHandle(() => {
    const { getUTCHours } = Date.prototype;
    Object.assign(Date.prototype, { getUTCHours: undefined });
    return () => void Object.assign(Date.prototype, { getUTCHours });
  });
  await app.launchApp();
  await app.getText(app.t('unexpectedError.title')).waitFor();
  await restoreMethod.evaluate((restore) => restore());
});
