import { screen } from '@testing-library/react-native';

import { buildDirectoryWithTopicBody, MINIMAL_DIRECTORY } from '../../dev/samples/directory';
import type { Scenario } from '../../dev/scenario';
import { pressControl, renderApp, typeText } from '../support/renderApp';

const SEARCH_LABEL = 'Search your rights';

async function openRights(device: Scenario['device'] = { isConnected: false }) {
  const app = await renderApp({ device });
  await pressControl('Rights', 'tab');
  return app;
}

async function openProtectionTopic() {
  const app = await openRights();
  await pressControl('Protection measures');
  return app;
}

async function openTopicWithBody(body: string, device: Scenario['device'] = {}) {
  const publishedDirectory = buildDirectoryWithTopicBody(body);
  const app = await openRights({ ...device, publishedDirectory });
  await pressControl('Tema de ejemplo');
  return app;
}

test('offline, three taps lead from Home to her rights, what to say and where to go', async () => {
  await openRights();
  await pressControl('I am hit or threatened');
  await pressControl('See what you can do');

  expect(screen.getByRole('heading', { name: 'What you can ask for' })).toBeOnTheScreen();
  expect(screen.getByText('You can say')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Comisarías de Familia' })).toBeOnTheScreen();
});

test('the introduction card is removed when the font scale changes to 2', async () => {
  const { setDeviceState } = await openRights();
  const introduction = screen.getByText('Start here');

  await setDeviceState({ fontScale: 2 });

  expect(introduction).not.toBeOnTheScreen();
});

describe('search', () => {
  test('opens the best match', async () => {
    await openRights();

    await typeText(SEARCH_LABEL, 'no papers');
    await pressControl('See what you can do');

    expect(screen.getByRole('heading', { name: 'If you are a migrant' })).toBeOnTheScreen();
  });

  test('shows no result before she types', async () => {
    await openRights();

    expect(screen.queryByText('See what you can do')).toBeNull();
  });

  test('hides the covered list from a screen reader', async () => {
    await openRights();

    await typeText(SEARCH_LABEL, 'no papers');

    expect(screen.queryByText('What is happening to you?')).toBeNull();
  });

  test('leads back to the list when nothing matches', async () => {
    await openRights();
    await typeText(SEARCH_LABEL, 'zanahoria');

    await pressControl('See all topics');

    expect(screen.getByText('What is happening to you?')).toBeOnTheScreen();
  });

  test('keeps the query while she reads a result', async () => {
    await openRights();
    await typeText(SEARCH_LABEL, 'abortion');

    await pressControl('See what you can do');
    await pressControl('Go back');

    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('abortion');
  });

  test('discards the query when she selects another tab', async () => {
    await openRights();
    await typeText(SEARCH_LABEL, 'abortion');

    await pressControl('Home', 'tab');
    await pressControl('Rights', 'tab');

    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
  });
});

describe('a topic', () => {
  test('shows its sources with their date', async () => {
    await openProtectionTopic();

    expect(screen.getByText(/^Law 294 of 1996, articles/)).toBeOnTheScreen();
    expect(screen.getByText(/^Date of the sources: \w{3} \d{4}$/)).toBeOnTheScreen();
  });

  test('dials a number in one tap', async () => {
    const { device } = await openProtectionTopic();

    await pressControl('01 8000 112 137', 'link');

    expect(device.getState().openedUrls).toEqual(['tel:018000112137']);
  });

  test('returns from a linked topic to the first one', async () => {
    await openProtectionTopic();
    await pressControl(/health/, 'link');
    expect(screen.getByRole('heading', { name: 'Health care' })).toBeOnTheScreen();

    await pressControl('Go back');

    expect(screen.getByRole('heading', { name: 'Protection measures' })).toBeOnTheScreen();
  });

  test('shows the Spanish sentence under "What to say"', async () => {
    await openProtectionTopic();

    await pressControl('What to say');

    expect(screen.queryByText('Step by step')).toBeNull();
    expect(screen.getByText(/Vengo a pedir una medida de protección/)).toBeOnTheScreen();
  });

  test('opens Find Help filtered by its purpose', async () => {
    await openRights();
    await pressControl('How to report');

    await pressControl('Where to go');

    expect(screen.getByRole('checkbox', { name: 'Justice' })).toBeChecked();
  });

  test('offers each protection authority under "Where to go"', async () => {
    await openProtectionTopic();

    await pressControl('Where to go');
    await pressControl('Comisarías de Familia');

    expect(screen.getByRole('checkbox', { name: 'Protection measures' })).toBeChecked();
  });

  test('without optional fields shows its body and where to go', async () => {
    await openRights({ publishedDirectory: MINIMAL_DIRECTORY });

    await pressControl('Tema de ejemplo');

    expect(screen.getByText('Segundo paso')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Ask for protection' })).toBeOnTheScreen();
  });

  test('that was removed leads back to the list', async () => {
    await openTopicWithBody('[link](topic:removed-topic)');
    await pressControl('link', 'link');

    await pressControl('See all topics');

    expect(screen.getByText('All topics')).toBeOnTheScreen();
  });
});

describe('markdown', () => {
  test('a link inside bold text opens its screen', async () => {
    await openTopicWithBody('**See the [lines](screen:helplines) now**');

    await pressControl('lines', 'link');

    expect(screen.getByRole('heading', { name: 'Helplines' })).toBeOnTheScreen();
  });

  test.each([
    ['https://example.org/guide', /stays in your browser history/],
    ['https://wa.me/573000000001', /stays in your WhatsApp/],
  ])('%s names its trace before it opens', async (url, expectedWarning) => {
    const { device } = await openTopicWithBody(`[link](${url})`);

    await pressControl('link', 'link');

    expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
    expect(device.getState().openedUrls).toEqual([]);
  });

  test('an https link opens after confirmation', async () => {
    const { device } = await openTopicWithBody('[link](https://example.org/guide)');
    await pressControl('link', 'link');

    await pressControl('Open the page');

    expect(device.getState().openedUrls).toEqual(['https://example.org/guide']);
  });

  test('an https link that no app handles shows an error', async () => {
    await openTopicWithBody('[link](https://example.org)', { canOpenUrls: false });
    await pressControl('link', 'link');

    await pressControl('Open the page');

    expect(screen.getByText('The link could not be opened on this phone.')).toBeOnTheScreen();
  });

  test.each([
    '![marker](https://marker.invalid/a.png)',
    '[![marker](https://marker.invalid/a.png)](https://marker.invalid)',
    '<img src="https://marker.invalid/a.png">',
    '<script>marker()</script>',
  ])('%s is not rendered', async (markdown) => {
    await openTopicWithBody(`${markdown}\n\nLast paragraph`);

    expect(screen.getByText('Last paragraph')).toBeOnTheScreen();
    expect(screen.queryByText(/marker/)).toBeNull();
    expect(screen.queryByLabelText(/marker/)).toBeNull();
    expect(screen.root.findAll((node) => 'source' in node.props)).toHaveLength(0);
  });

  test('a javascript: link is plain text', async () => {
    await openTopicWithBody('[label](javascript:marker)');

    expect(screen.getByText('label')).toBeOnTheScreen();
    expect(screen.queryByRole('link')).toBeNull();
  });

  test.each([
    '| a |\n| - |\n| content |',
    '```\ncontent\n```',
    '- a\n  - content',
    '### `content`',
  ])('keeps the text of %j', async (markdown) => {
    await openTopicWithBody(markdown);

    expect(screen.getByText('content')).toBeOnTheScreen();
  });
});
