import { buildDirectoryWithTopicBody, MINIMAL_DIRECTORY } from '../../dev/samples/directory';
import type { Scenario } from '../../dev/scenario';
import { defineState } from '../support/defineState';
import type { PreviewApp } from '../support/PreviewApp';

async function openRights(app: PreviewApp, scenario?: Scenario) {
  await app.launchApp(scenario);
  await app.pressControl(app.t('home:standard.tabs.Rights'), 'tab');
  await app.getText(app.t('rights:topicsTitle')).waitFor();
}

async function openSituation(app: PreviewApp, situationId: string) {
  await openRights(app);
  await app.pressControl(app.t(`rights:situations.${situationId}.label`).replace('\n', ' '));
}

async function openFirstTopic(app: PreviewApp, situationId = 'physicalViolence') {
  await openSituation(app, situationId);
  await app.getText(app.t('rights:situation.readTopic')).click();
  await app.getText(app.t('rights:topic.disclaimer')).waitFor();
}

async function openSampleLink(app: PreviewApp, url: string) {
  const bundledDirectory = buildDirectoryWithTopicBody(`Puedes abrir [este enlace](${url}).`);
  await openRights(app, { device: { bundledDirectory } });
  await app.pressControl('Tema de ejemplo');
  await app.pressControl('este enlace', 'link');
}

defineState('rights-list', (app) => openRights(app));

defineState('rights-list-topics', async (app) => {
  await openRights(app);
  await app.scrollToText(/^(Atención en salud|Health care)$/);
});

defineState('rights-list-outdated', async (app) => {
  await openRights(app, { device: { isConnected: false } });
});

defineState('rights-list-minimal', async (app) => {
  await openRights(app, { device: { bundledDirectory: MINIMAL_DIRECTORY } });
});

defineState('rights-search-results', async (app) => {
  await openRights(app);
  await app.typeText(app.t('rights:search.label'), app.language === 'es' ? 'mis hijos' : 'kids');
  await app.getText(app.t('rights:search.privacy')).waitFor();
});

defineState('rights-search-no-match', async (app) => {
  await openRights(app);
  await app.typeText(app.t('rights:search.label'), 'zanahoria');
  await app.getText(app.t('rights:search.noMatchTitle')).waitFor();
});

defineState('rights-situation', (app) => openSituation(app, 'physicalViolence'));

defineState('rights-situation-end', async (app) => {
  await openSituation(app, 'sexualViolence');
  await app.scrollToText(app.t('rights:situation.talkTitle'));
});

defineState('rights-topic', (app) => openFirstTopic(app));

defineState('rights-topic-steps', async (app) => {
  await openFirstTopic(app);
  await app.scrollToText(/601\s380\s8400/);
});

defineState('rights-topic-bullets', async (app) => {
  await openFirstTopic(app);
  await app.scrollToText(/^(Qué puedes pedir|What you can ask for)$/);
});

for (const section of ['quotation', 'related', 'disclaimer']) {
  defineState(`rights-topic-${section}`, async (app) => {
    await openFirstTopic(app);
    await app.scrollToText(app.t(`rights:topic.${section}`));
  });
}

defineState('rights-topic-what-to-say', async (app) => {
  await openFirstTopic(app, 'sexualViolence');
  await app.pressControl(app.t('rights:topic.whatToSay'));
});

defineState('rights-topic-where-to-go', async (app) => {
  await openFirstTopic(app);
  await app.pressControl(app.t('rights:topic.whereToGo'));
});

defineState('rights-topic-minimal', async (app) => {
  await openRights(app, { device: { bundledDirectory: MINIMAL_DIRECTORY } });
  await app.pressControl('Tema de ejemplo');
});

defineState('rights-topic-missing', (app) => openSampleLink(app, 'topic:removed-topic'));

defineState('rights-link-browser', (app) => openSampleLink(app, 'https://example.org/guide'));

defineState('rights-link-whatsapp', (app) => openSampleLink(app, 'https://wa.me/573000000001'));
