import bash from 'react-syntax-highlighter/dist/esm/languages/hljs/bash';
import cpp from 'react-syntax-highlighter/dist/esm/languages/hljs/cpp';
import css from 'react-syntax-highlighter/dist/esm/languages/hljs/css';
import go from 'react-syntax-highlighter/dist/esm/languages/hljs/go';
import java from 'react-syntax-highlighter/dist/esm/languages/hljs/java';
import json from 'react-syntax-highlighter/dist/esm/languages/hljs/json';
import python from 'react-syntax-highlighter/dist/esm/languages/hljs/python';
import rust from 'react-syntax-highlighter/dist/esm/languages/hljs/rust';
import sql from 'react-syntax-highlighter/dist/esm/languages/hljs/sql';
import typescript from 'react-syntax-highlighter/dist/esm/languages/hljs/typescript';
import xml from 'react-syntax-highlighter/dist/esm/languages/hljs/xml';
import yaml from 'react-syntax-highlighter/dist/esm/languages/hljs/yaml';
import SyntaxHighlighter from 'react-syntax-highlighter/dist/esm/light';

const LANGUAGES = [
  { id: 'bash', label: 'Shell', aliases: ['sh', 'shell', 'zsh'], grammar: bash },
  { id: 'c', label: 'C', aliases: [], grammar: cpp },
  { id: 'cpp', label: 'C++', aliases: ['c++'], grammar: cpp },
  { id: 'css', label: 'CSS', aliases: [], grammar: css },
  { id: 'go', label: 'Go', aliases: ['golang'], grammar: go },
  { id: 'html', label: 'HTML', aliases: [], grammar: xml },
  { id: 'java', label: 'Java', aliases: [], grammar: java },
  { id: 'javascript', label: 'JavaScript', aliases: ['js', 'jsx'], grammar: typescript },
  { id: 'json', label: 'JSON', aliases: [], grammar: json },
  { id: 'python', label: 'Python', aliases: ['py'], grammar: python },
  { id: 'rust', label: 'Rust', aliases: ['rs'], grammar: rust },
  { id: 'sql', label: 'SQL', aliases: [], grammar: sql },
  { id: 'typescript', label: 'TypeScript', aliases: ['ts', 'tsx'], grammar: typescript },
  { id: 'xml', label: 'XML', aliases: ['svg'], grammar: xml },
  { id: 'yaml', label: 'YAML', aliases: ['yml'], grammar: yaml },
];

for (const { id, grammar } of LANGUAGES) SyntaxHighlighter.registerLanguage(id, grammar);

/** Returns the highlighted language that a code fence names, if any. */
export function findCodeLanguage(name: string): { id: string; label: string } | undefined {
  return LANGUAGES.find(({ id, aliases }) => [id, ...aliases].includes(name.toLowerCase()));
}
