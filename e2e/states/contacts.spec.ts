import { SAMPLE_CONTACTS, SAMPLE_FULL_CONTACT_LIST } from '../../dev/samples/contacts';
import type { Scenario } from '../../dev/scenario';
import type { ContactPickerResult } from '../../src/platform/contactPickerService';
import { defineState } from '../support/defineState';
import type { PreviewApp } from '../support/PreviewApp';

async function openSupportNetwork(app: PreviewApp, scenario: Scenario = {}) {
  await app.launchApp({
    contacts: SAMPLE_CONTACTS,
    ...scenario,
    device: { locationPermission: 'granted', ...scenario.device },
  });
  await app.pressControl(app.t('home:standard.contacts.title'));
}

async function openNewContactForm(app: PreviewApp, scenario?: Scenario) {
  await openSupportNetwork(app, scenario);
  await app.pressControl(app.t('contacts:add'));
}

async function typeContact(app: PreviewApp, name: string, phone: string) {
  await app.typeText(app.t('contacts:form.phone'), phone);
  await app.typeText(app.t('contacts:form.name'), name);
}

async function pickContact(app: PreviewApp, contactPickerResult: ContactPickerResult) {
  await openNewContactForm(app, { device: { contactPickerResult } });
  await app.pressControl(app.t('contacts:picker.action'));
}

async function openTemplateEditor(app: PreviewApp) {
  await openSupportNetwork(app);
  await app.pressControl(app.t('alert:template.title'));
}

defineState('contacts-empty', (app) => openSupportNetwork(app, { contacts: [] }));

defineState('contacts-list', (app) => openSupportNetwork(app));

defineState('contacts-agreements', async (app) => {
  await openSupportNetwork(app);
  await app.scrollToText(app.t('contacts:agreements.codeWord.title'));
});

defineState('contacts-ten', (app) =>
  openSupportNetwork(app, { contacts: SAMPLE_FULL_CONTACT_LIST }),
);

defineState('contacts-unreadable', (app) =>
  openSupportNetwork(app, { corruptRecordNames: ['contacts'] }),
);

defineState('contacts-location-blocked', async (app) => {
  await openSupportNetwork(app, { device: { locationPermission: 'blocked' } });
  await app.scrollToText(app.t('alert:location.permissionMissing'));
});

defineState('contacts-location-offer', async (app) => {
  await openNewContactForm(app, { contacts: [], device: { locationPermission: 'undetermined' } });
  await typeContact(app, 'Mamá', '300 000 0001');
  await app.pressControl(app.t('actions.save'));
  await app.getText(app.t('contacts:locationOffer.title')).waitFor();
});

defineState('contacts-form-new', (app) => openNewContactForm(app));

defineState('contacts-form-errors', async (app) => {
  await openNewContactForm(app);
  await typeContact(app, '', '(300) 000-0001');
  await app.pressControl(app.t('actions.save'));
  await app.scrollToText(app.t('contacts:errors.nameRequired'));
});

defineState('contacts-form-landline', async (app) => {
  await openNewContactForm(app);
  await typeContact(app, 'Abuela Inés', '601 200 0000');
  await app.scrollToText(app.t('contacts:phoneNote.landline'));
});

defineState('contacts-form-unrecognized-number', async (app) => {
  await openNewContactForm(app);
  await typeContact(app, 'Yurani', '300 000 000');
  await app.scrollToText(app.t('contacts:phoneNote.unrecognized'));
});

defineState('contacts-form-save-failed', async (app) => {
  await openNewContactForm(app, { device: { storageFault: 'writeFails' } });
  await typeContact(app, 'Tía Rosa', '300 000 0020');
  await app.pressControl(app.t('actions.save'));
  await app.getText(app.t('storage.saveFailed')).waitFor();
});

defineState('contacts-form-unsaved', async (app) => {
  await openNewContactForm(app);
  await typeContact(app, 'Tía Rosa', '');
  await app.pressControl(app.t('actions.goBack'));
});

defineState('contacts-form-edit', async (app) => {
  await openSupportNetwork(app);
  await app.pressControl('Doña Gloria');
});

defineState('contacts-delete-confirmation', async (app) => {
  await openSupportNetwork(app);
  await app.pressControl('Doña Gloria');
  await app.pressControl(app.t('contacts:deletion.action'));
});

defineState('contacts-picker-denied', (app) =>
  pickContact(app, { kind: 'denied', canAskAgain: false }),
);

defineState('contacts-picker-no-number', (app) =>
  pickContact(app, { kind: 'picked', name: 'Tía Rosa', phones: [] }),
);

defineState('contacts-picker-several-numbers', (app) =>
  pickContact(app, {
    kind: 'picked',
    name: 'Tía Rosa',
    phones: ['3000000020', '+57 300 000 0021', '(601) 200 0000'],
  }),
);

defineState('contacts-template-default', openTemplateEditor);

defineState('contacts-template-custom', async (app) => {
  await openTemplateEditor(app);
  await app.typeText(app.t('alert:template.label'), '¿Me prestas la olla de mamá? Es para hoy.');
});

defineState('contacts-template-too-long', async (app) => {
  await openTemplateEditor(app);
  await app.typeText(
    app.t('alert:template.label'),
    `${app.t('alert:sms.defaultTemplate')} `.repeat(7),
  );
});
