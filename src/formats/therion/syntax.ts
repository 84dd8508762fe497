import type { Point } from '../../survey/types';
import { formatRounded, toSingleLine, truncateText } from '../text';

// Therion refuses a line of more than 65,535 bytes, and TeX a far shorter title.
const MAX_STRING_LENGTH = 200;
const COMMENT_LINE_PATTERN = /.{1,96}(?= |$)|.{1,96}/gu;

/** Quotes `text` so that Therion reads it as text. */
export function quoteString(text: string): string {
  const safeText = truncateText(toSingleLine(text), MAX_STRING_LENGTH)
    .replace(/"/g, "'")
    .replace(/[\u{10000}-\u{10FFFF}]/gu, '?')
    // Therion would read <br>, <it> and the like as formatting.
    .replace(/<(?=\S)/g, '< ');
  return `"${safeText}"`;
}

export function formatPoint({ x, y }: Point): string {
  return `${formatRounded(x, 3)} ${formatRounded(y, 3)}`;
}

/** Returns `text` as wrapped comment lines. */
export function writeComment(text: string): string[] {
  const lines = toSingleLine(text).match(COMMENT_LINE_PATTERN) ?? [];
  // A trailing backslash would join the next line to the comment.
  return lines.map((line) => `# ${line.trim().replace(/\\$/, '\\.')}`);
}

/** Returns a command with its indented body and its `end` line. */
export function writeBlock(command: string, options: string, body: readonly string[]): string[] {
  const indentedBody = body.map((line) => (line === '' ? '' : `  ${line}`));
  return [`${command} ${options}`.trim()].concat(indentedBody, `end${command}`);
}

/** Prefixes the first word of a line where Therion could take it for a command. None has a digit. */
export function escapeCommandWord(word: string): string {
  return /\d/.test(word) ? word : `!${word}`;
}
