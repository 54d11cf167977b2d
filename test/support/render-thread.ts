import { fireEvent, screen } from '@testing-library/react-native';

import type { Message } from '@/services/api/generated';

import { createApi, renderApp } from './render-app';
import { CONVERSATION_ID, createConversation, createTurn } from './sample-data';

/** Renders the app at a thread of `messages`, newest first. */
export async function renderThread(
  messages: Message[] = createTurn({ text: 'Hi' }, { text: 'Hello!' }),
  api = createApi(),
) {
  api.on('GET /conversations/*/messages', () => ({ items: messages, conversation: createConversation() }));
  const app = await renderApp({ api, initialUrl: `/chat/${CONVERSATION_ID}` });
  await screen.findByRole('button', { name: /^Model: / });
  await screen.findByTestId('thread-list');
  return app;
}

export function typePrompt(text: string) {
  fireEvent.changeText(screen.getByLabelText('Ask anything'), text);
}
