/** Text colours by highlight.js class name. */
export type SyntaxColors = Record<string, string>;

const CLASSES_BY_ROLE = {
  keyword: ['keyword', 'literal', 'selector-tag', 'meta', 'name'],
  name: ['title', 'built_in', 'type', 'attr', 'attribute', 'selector-class', 'variable'],
  text: ['string', 'regexp'],
  number: ['number', 'symbol'],
  comment: ['comment'],
};

function assignColors(colorsByRole: Record<keyof typeof CLASSES_BY_ROLE, string>): SyntaxColors {
  const roles = Object.keys(CLASSES_BY_ROLE) as (keyof typeof CLASSES_BY_ROLE)[];
  return Object.fromEntries(
    roles.flatMap((role) => CLASSES_BY_ROLE[role].map((name) => [`hljs-${name}`, colorsByRole[role]])),
  );
}

export const syntaxColors = {
  light: assignColors({ keyword: '#A626A4', name: '#1D5FD1', text: '#047857', number: '#92600A', comment: '#5F6670' }),
  dark: assignColors({ keyword: '#D8A1FF', name: '#7CB7FF', text: '#6EE7B7', number: '#FBBF77', comment: '#A5A9B1' }),
};
