import { en, ru } from './resources';

/** Returns the placeholders of each key, with the plural forms of a key merged. */
function collectPlaceholders(
  resources: object,
  prefix = '',
  result: Record<string, Set<string>> = {},
) {
  for (const [key, value] of Object.entries(resources) as [string, string | object][]) {
    const path = prefix + key.replace(/_(one|few|many|other)$/, '');
    if (typeof value === 'object') collectPlaceholders(value, `${path}.`, result);
    else result[path] = new Set([...(result[path] ?? []), ...(value.match(/{{\w+/g) ?? [])]);
  }
  return result;
}

it('has the same keys and placeholders in Russian and English', () => {
  expect(collectPlaceholders(ru)).toEqual(collectPlaceholders(en));
});
