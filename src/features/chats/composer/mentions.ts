interface Person {
  id: string;
  fullName: string;
}

interface TextSegment {
  text: string;
  isMention: boolean;
}

/** Returns the offsets of the run of non-space characters that touches `cursor`. */
function getWordRange(text: string, cursor: number) {
  let start = Math.min(cursor, text.length);
  let end = start;
  while (/\S/.test(text.charAt(start - 1))) start--;
  while (/\S/.test(text.charAt(end))) end++;
  return { start, end };
}

/** Returns the part of a name that is being typed after "@" at `cursor`, or undefined. */
export function findTypedMention(text: string, cursor: number): string | undefined {
  const { start, end } = getWordRange(text, cursor);
  return start < cursor && text[start] === '@' ? text.slice(start + 1, end) : undefined;
}

export function completeMention(text: string, cursor: number, fullName: string): string {
  const { start, end } = getWordRange(text, cursor);
  return `${text.slice(0, start)}@${fullName}${text.slice(end) || ' '}`;
}

function isLetter(character: string): boolean {
  return character.toLowerCase() !== character.toUpperCase();
}

function isMentionAt(text: string, index: number, mention: string): boolean {
  return (
    text.startsWith(mention, index) &&
    !isLetter(text.charAt(index - 1)) &&
    !isLetter(text.charAt(index + mention.length))
  );
}

/** A mention is plain text: "@" and a full name. Of two names that match at one "@", the longer wins. */
export function splitByMentions(text: string, people: Person[]): TextSegment[] {
  const mentions = people
    .map(({ fullName }) => `@${fullName}`)
    .sort((first, second) => second.length - first.length);

  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { index } of text.matchAll(/@/g)) {
    const mention = mentions.find((candidate) => isMentionAt(text, index, candidate));
    if (!mention || index < offset) continue;
    segments.push(
      { text: text.slice(offset, index), isMention: false },
      { text: mention, isMention: true },
    );
    offset = index + mention.length;
  }
  segments.push({ text: text.slice(offset), isMention: false });
  return segments.filter((segment) => segment.text !== '');
}

export function findMentionIds(text: string, members: Person[]): string[] {
  const mentions = splitByMentions(text, members).filter((segment) => segment.isMention);
  return members
    .filter(({ fullName }) => mentions.some((mention) => mention.text === `@${fullName}`))
    .map((member) => member.id);
}
