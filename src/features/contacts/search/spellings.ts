const LATIN_KEYS = "qwertyuiop[]asdfghjkl;'zxcvbnm,.`";
const CYRILLIC_KEYS = 'йцукенгшщзхъфывапролджэячсмитьбюе';

/** Returns the text that the same keys produce in the other keyboard layout: "jhk" ↔ "орл". */
export function swapKeyboardLayout(word: string): string {
  const [sourceKeys, targetKeys] = /[а-я]/.test(word)
    ? [CYRILLIC_KEYS, LATIN_KEYS]
    : [LATIN_KEYS, CYRILLIC_KEYS];
  return Array.from(word, (key) => targetKeys[sourceKeys.indexOf(key)] ?? key).join('');
}

/** The spellings of a letter or letter group in the other alphabet. Longer groups come first. */
// prettier-ignore
const TRANSLITERATIONS: Record<string, string> = {
  shch: 'щ', sch: 'щ|сч', zh: 'ж', kh: 'х', ts: 'ц|тс', ch: 'ч', sh: 'ш|щ',
  yu: 'ю', iu: 'и?ю|иу', ya: 'й?я', ia: 'и?я|иа', yo: 'е|йо', ye: 'е',
  a: 'а', b: 'б', c: 'к|ц|ч', d: 'д', e: 'е|э', f: 'ф', g: 'г', h: 'х', i: 'и|й', j: 'й|д?ж',
  k: 'к', l: 'л', m: 'м', n: 'н', o: 'о', p: 'п', q: 'к', r: 'р', s: 'с', t: 'т', u: 'у|ю',
  v: 'в', w: 'в', x: 'кс', y: 'ий|ый|и|ы|й|ю|я', z: 'з',
  а: 'a', б: 'b', в: 'v|w', г: 'g', д: 'd', е: 'y?e', ж: 'zh|j', з: 'z|s', и: 'ee|i|y', й: 'y|i',
  к: 'k|c', л: 'l', м: 'm', н: 'n', о: 'o', п: 'p', р: 'r', с: 's|c', т: 'th?', у: 'u|oo',
  ф: 'f|ph', х: 'k?h', ц: 'ts|c', ч: 'ch', ш: 'sh', щ: 'sh?ch', ъ: '', ы: 'y', ь: '', э: 'e|a',
  ю: '[yi]?u', я: '[yi]?a',
};

const LETTER_GROUP_PATTERN = new RegExp(`${Object.keys(TRANSLITERATIONS).join('|')}|[^]`, 'g');

export function escapeRegExp(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

/** Returns a regular expression's source that matches `word` in the other alphabet: "olga" → "ольга". */
export function createTransliterationPattern(word: string): string {
  const groups = word.match(LETTER_GROUP_PATTERN) ?? [];
  return groups
    .map((group) => TRANSLITERATIONS[group] ?? escapeRegExp(group))
    .filter((spellings) => spellings !== '')
    .map((spellings) => `(?:${spellings})`)
    .join('[ьъ]?');
}
