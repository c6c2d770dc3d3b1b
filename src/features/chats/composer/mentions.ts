interface Person {
  id: string;
  fullName: string;
}

interface TextSegment {
  text: string;
  isMention: boolean;
}

const TYPED_MENTION_PATTERN = /(?:^|\s)@([^\s@]*)$/;

/** Returns the part of a name that is being typed after "@" at `cursor`, or undefined. */
export function findTypedMention(text: string, cursor: number): string | undefined {
  return TYPED_MENTION_PATTERN.exec(text.slice(0, cursor))?.[1];
}

export function completeMention(text: string, cursor: number, fullName: string): string {
  const mentionStart = text.lastIndexOf('@', cursor - 1);
  return `${text.slice(0, mentionStart)}@${fullName} ${text.slice(cursor).replace(/^ /, '')}`;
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
