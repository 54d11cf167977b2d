import { resources } from '.';

/** Maps each key, without its plural suffix, to the sorted names of its placeholders. */
function listPlaceholders(texts: object, prefix = ''): Record<string, string[]> {
  return Object.assign(
    {},
    ...Object.entries(texts).map(([key, value]) => {
      if (typeof value !== 'string') return listPlaceholders(value, `${prefix}${key}.`);
      const names = [...value.matchAll(/{{(\w+)/g)].map((match) => match[1]);
      return key.endsWith('_one') ? {} : { [prefix + key]: [...new Set(names)].sort() };
    }),
  );
}

it.each(['es', 'zh'] as const)('%s has the keys and placeholders of en', (language) => {
  expect(listPlaceholders(resources[language].translation)).toEqual(listPlaceholders(resources.en.translation));
});
