const NO_BREAK_SPACE = '\u00a0';

/** Keeps a phone number or a date on one line. */
export function preventWrapping(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}

/** Keeps each time in `text`, such as `4:00 p.m.`, on one line. */
export function preventTimeWrapping(text: string): string {
  return text.replace(/ (?=[apm]\.)/g, NO_BREAK_SPACE);
}
