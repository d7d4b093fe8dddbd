const LINKED_SCREENS = [
  'safety-plan',
  'self-check',
  'support-network',
  'helplines',
  'settings',
] as const;

export type LinkedScreen = (typeof LINKED_SCREENS)[number];

export type WebLink = { kind: 'web'; url: string; host: string };

export type TopicLink =
  | { kind: 'phone'; phone: string }
  | { kind: 'topic'; topicId: string }
  | { kind: 'screen'; screen: LinkedScreen }
  | WebLink;

const PHONE_URL_PATTERN = /^tel:(\+?\d[\d-]*)$/i;
const TOPIC_URL_PATTERN = /^topic:(\S+)$/;
// A URL with credentials does not match, because they would disguise its host.
const HTTPS_URL_PATTERN = /^https:\/\/([a-z\d.-]+)(?::\d+)?(?:[/?#]\S*)?$/i;
const STEP_TITLE_PATTERN = /^(\d+\. \*\*[^*\n]+?)(?:\.|([?!]))\*\* +(?=\S)/gm;
const BLOCKQUOTE_PATTERN = /^>.*(?:\r?\n.+)*/gm;
const NO_BREAK_SPACE = '\u00a0';

/** Returns null unless `href` is a valid `tel:`, `topic:`, `screen:` or `https:` URL. */
export function parseTopicLink(href: string): TopicLink | null {
  const phone = PHONE_URL_PATTERN.exec(href)?.[1];
  if (phone) return { kind: 'phone', phone };

  const topicId = TOPIC_URL_PATTERN.exec(href)?.[1];
  if (topicId) return { kind: 'topic', topicId };

  const screen = LINKED_SCREENS.find((name) => href === `screen:${name}`);
  if (screen) return { kind: 'screen', screen };

  const host = HTTPS_URL_PATTERN.exec(href)?.[1];
  return host ? { kind: 'web', url: href, host: host.toLowerCase() } : null;
}

/** Rewrites `1. **Title.** Detail` so that the title has its own line and no full stop. */
export function separateStepTitles(markdown: string): string {
  return markdown.replace(STEP_TITLE_PATTERN, '$1$2**  \n    ');
}

/** Joins soft-wrapped source lines, and keeps the digit groups of a number on one line. */
export function formatInlineText(text: string): string {
  return text.replace(/\s+/g, ' ').replace(/(\d\)?) (?=\d)/g, `$1${NO_BREAK_SPACE}`);
}

/** Returns the blockquotes of `markdown` as markdown, or an empty string when it has none. */
export function extractQuotations(markdown: string): string {
  return (markdown.match(BLOCKQUOTE_PATTERN) ?? []).join('\n\n');
}
