import { countBytes } from './text';

const TOKENS_PER_UNIT = 1000;
const BYTES_PER_TOKEN = 4;
const TOKENS_PER_IMAGE = 1200;
const TYPICAL_REPLY_TOKENS = 300;

export interface PricedModel {
  costPer1kTokens?: number;
  reservedInputTokens?: number;
}

export interface PricedPrompt {
  text: string;
  attachments: { kind: 'image' | 'document'; byteCount?: number }[];
  /** The input and output of the previous reply, which the next call sends again. */
  historyTokens: number;
}

export function getMinimumPrice(models: PricedModel[]): number {
  return models.reduce((sum, model) => sum + (model.costPer1kTokens ?? 0), 0);
}

/** Returns the likely credits for answering `prompt` with each of `models`. The server sets the real price. */
export function estimatePrice(models: PricedModel[], { text, attachments, historyTokens }: PricedPrompt): number {
  let tokenCount = historyTokens + countBytes(text) / BYTES_PER_TOKEN + TYPICAL_REPLY_TOKENS;
  for (const { kind, byteCount = 0 } of attachments) {
    tokenCount += kind === 'image' ? TOKENS_PER_IMAGE : byteCount / BYTES_PER_TOKEN;
  }
  return models.reduce(
    (sum, { costPer1kTokens = 0, reservedInputTokens = 0 }) =>
      sum + Math.ceil((tokenCount + reservedInputTokens) / TOKENS_PER_UNIT) * costPer1kTokens,
    0,
  );
}
