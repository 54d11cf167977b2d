import { useMarkdown } from 'react-native-marked';

import type { Source } from '@/services/api/generated';

interface MarkdownProps {
  text: string;
  isStreaming?: boolean;
  sources?: Source[];
}

export function Markdown({ text }: MarkdownProps) {
  return useMarkdown(text);
}
