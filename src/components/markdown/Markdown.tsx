import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMarkdown } from 'react-native-marked';

import { spacing } from '@/constants/tokens';
import type { Source } from '@/services/api/generated';
import { createBlockSplitter, isRightToLeft, prepareBlocks, splitBlocks } from '@/utils/markdown/blocks';
import { RenderedReplyTokenizer } from '@/utils/markdown/tokenizer';

import { MarkdownContext } from './MarkdownElements';
import { groupNodes, renderer } from './renderer';

const PARSE_OPTIONS = { renderer, tokenizer: new RenderedReplyTokenizer() };

interface MarkdownProps {
  text: string;
  isStreaming?: boolean;
  /** Makes a marker such as [1] a link to that source. */
  sources?: Source[];
}

/** Renders block by block, so that a delta parses and renders only the block that it changes. */
export function Markdown({ text, isStreaming = false, sources }: MarkdownProps) {
  const [splitGrowingText] = useState(createBlockSplitter);
  const markdown = text.replaceAll('\r\n', '\n').replace(/^\n+/, '');
  const blocks = isStreaming ? splitGrowingText(markdown) : splitBlocks(markdown);
  return (
    <View style={styles.blocks}>
      {prepareBlocks(blocks, isStreaming).map((source, index) => (
        <MarkdownBlock key={index} source={source} sources={sources} />
      ))}
    </View>
  );
}

const MarkdownBlock = memo(function MarkdownBlock({ source, sources }: { source: string; sources?: Source[] }) {
  const nodes = useMarkdown(source, PARSE_OPTIONS);
  const isRtl = isRightToLeft(source);
  return <MarkdownContext value={{ blockSource: source, sources, isRtl }}>{groupNodes(nodes)}</MarkdownContext>;
});

const styles = StyleSheet.create({ blocks: { gap: spacing.md } });
