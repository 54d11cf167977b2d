import { randomUUID } from 'node:crypto';

import type { Conversation, Message, ModelInfo, Settings, User } from '@/services/api/generated';

export const CONVERSATION_ID = '7b0e7a52-6d0c-4d0e-9f55-0c1f7a8e5a11';

export const SETTINGS: Settings = {
  defaultModelId: 'swift',
  voiceId: 'clear',
  speechRate: 1,
  temperature: 0.7,
  systemPrompt: '',
  wakeWordEnabled: false,
  uiLanguage: 'system',
};

export function createModel(displayName: string, overrides: Partial<ModelInfo> = {}): ModelInfo {
  const capabilities = { supportsVision: false, supportsReasoning: false };
  const id = displayName.toLowerCase();
  return {
    id,
    displayName,
    kind: 'chat',
    tier: 'free',
    avatar: 'bolt',
    costPer1kTokens: 1,
    ...capabilities,
    ...overrides,
  };
}

export const MODELS = [
  createModel('Swift'),
  createModel('Iris', { supportsVision: true, costPer1kTokens: 2 }),
  createModel('Scout', { kind: 'search', costPer1kTokens: 3 }),
  createModel('Sage', { tier: 'paid', costPer1kTokens: 6 }),
];

export function createUser(overrides: Partial<User> = {}): User {
  const createdAt = new Date().toISOString();
  return {
    id: randomUUID(),
    isAnonymous: true,
    createdAt,
    plan: 'free',
    creditBalance: 50,
    adsEnabled: true,
    ...overrides,
  };
}

export function createConversation(overrides: Partial<Conversation> = {}): Conversation {
  const now = new Date().toISOString();
  const text = { title: 'Night trains', preview: 'Three routes run every night.' };
  return {
    id: CONVERSATION_ID,
    modelId: 'swift',
    isPinned: false,
    createdAt: now,
    updatedAt: now,
    ...text,
    ...overrides,
  };
}

export function createMessage(overrides: Partial<Message> = {}): Message {
  const id = overrides.id ?? randomUUID();
  return {
    id,
    conversationId: CONVERSATION_ID,
    role: 'user',
    text: '',
    modelId: 'swift',
    status: 'done',
    creditsCharged: 0,
    versionIds: [id],
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

/** Returns a reply and its prompt, newest first. */
export function createTurn(prompt: Partial<Message>, reply: Partial<Message>): [Message, Message] {
  const promptMessage = createMessage(prompt);
  const { id: parentId, conversationId } = promptMessage;
  return [createMessage({ role: 'assistant', parentId, conversationId, ...reply }), promptMessage];
}
