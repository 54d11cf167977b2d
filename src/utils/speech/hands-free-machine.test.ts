import {
  INITIAL_HANDS_FREE_STATE,
  MAX_TRANSCRIPT_LENGTH,
  MAX_TURNS_PER_WAKE,
  reduceHandsFree,
  type HandsFreeEvent,
} from './hands-free-machine';

const SILENCE: HandsFreeEvent = { type: 'silenceElapsed' };
const REPLY_END: HandsFreeEvent = { type: 'replyEnded', allowsFollowUp: true };
const MUTE: HandsFreeEvent = { type: 'muteChanged', isMuted: true };

function createResult(interimText: string, finalText = ''): HandsFreeEvent {
  return { type: 'transcriptChanged', transcript: { finalText, interimText } };
}

function createSpeakingEvents(sentence: string): HandsFreeEvent[] {
  return [createResult('Hey Medley where do I get off'), SILENCE, { type: 'sentenceStarted', sentence }];
}

function reduceEvents(...events: HandsFreeEvent[]) {
  return events.reduce(reduceHandsFree, INITIAL_HANDS_FREE_STATE);
}

describe('idle', () => {
  it.each(['Hey Medley', 'hey, medley.', 'so hey medly', 'Oye Medley', '嘿Medley', '嘿，梅德利', '你好麦得利'])(
    'listens after "%s"',
    (text) => {
      expect(reduceEvents(createResult(text)).phase).toBe('listening');
    },
  );

  it.each(['a fruit medley', 'they medley', 'hey medleys', 'hey Madeline', '你好美丽'])(
    'stores nothing of "%s"',
    (text) => {
      expect(reduceEvents(createResult(text))).toBe(INITIAL_HANDS_FREE_STATE);
    },
  );

  it('ignores the wake phrase while muted', () => {
    expect(reduceEvents(MUTE, createResult('Hey Medley')).phase).toBe('idle');
  });

  it('restarts the recognizer when background speech exceeds MAX_TRANSCRIPT_LENGTH', () => {
    expect(reduceEvents(createResult('a'.repeat(MAX_TRANSCRIPT_LENGTH + 1))).recognitionId).toBe(1);
  });
});

describe('listening', () => {
  it('takes only the words after the wake phrase as the command', () => {
    const state = reduceEvents(createResult('is it', 'Private talk. Hey Medley, what time'), SILENCE);

    expect(state).toMatchObject({ phase: 'thinking', turn: { command: 'What time is it' } });
  });

  it('keeps the recognizer running after the wake phrase', () => {
    expect(reduceEvents(createResult('Hey Medley')).recognitionId).toBe(0);
  });

  it('keeps the command when a revision respells the wake phrase', () => {
    const state = reduceEvents(createResult('hey medley what'), createResult('hey Madley what now'), SILENCE);

    expect(state.turn).toEqual({ command: 'What now' });
  });

  it.each(['Hey Medley', 'Hey Medley, stop.', 'Hey Medley never mind'])('sends nothing for "%s"', (text) => {
    expect(reduceEvents(createResult(text), SILENCE).phase).toBe('idle');
  });

  it.each(['Stop talking.', 'OK, stop stop', 'That’s all, thanks', 'Basta ya', '停一下吧'])(
    'takes "%s" as a stop command',
    (text) => {
      expect(reduceEvents({ type: 'listenRequested' }, createResult(text), SILENCE).phase).toBe('idle');
    },
  );

  it.each(['Stop signs in Spain', 'Cancel my subscription', 'Para qué sirve', 'OK'])('sends "%s"', (text) => {
    expect(reduceEvents({ type: 'listenRequested' }, createResult(text), SILENCE).turn).toEqual({ command: text });
  });

  it('ends a command at MAX_TRANSCRIPT_LENGTH', () => {
    expect(reduceEvents(createResult(`Hey Medley ${'word '.repeat(MAX_TRANSCRIPT_LENGTH / 4)}`)).phase).toBe(
      'thinking',
    );
  });

  it('discards the command on mute', () => {
    expect(reduceEvents(createResult('Hey Medley call'), MUTE, SILENCE).phase).toBe('idle');
  });

  it('responds to a recognition failure', () => {
    const state = reduceEvents({ type: 'listenRequested' }, { type: 'recognitionFailed', failure: 'network' });

    expect(state.turn).toEqual({ failure: 'network' });
  });
});

describe('speaking', () => {
  it.each([
    ['Get off at the next stop.', 'get off at the next stop', 'speaking'],
    ['Get off at the next stop.', 'get off at the necks stop', 'speaking'],
    ['Stop the oven now.', 'stop the oven', 'speaking'],
    ['The train stops twice.', 'the train stop', 'speaking'],
    ['Just say Hey Medley.', 'just say hey medley', 'speaking'],
    ['在下一站停车。', '在下一站停', 'speaking'],
    ['Get off at the next stop.', 'stop', 'idle'],
    ['Get off at the next stop.', 'get off stop', 'idle'],
    ['Get off at the next stop.', 'get off at the next stop stop', 'idle'],
    ['今天天气很好。', '今天停', 'idle'],
    ['Toma el tranvía.', 'Para, por favor', 'idle'],
    ['Para llegar, toma el tranvía.', 'para', 'speaking'],
    ['今天天气很好。', '别说了', 'idle'],
    ['Take the tram.', 'take hey medley', 'listening'],
  ])('while saying "%s", hearing "%s" gives the phase %s', (sentence, heardText, expectedPhase) => {
    expect(reduceEvents(...createSpeakingEvents(sentence), createResult(heardText)).phase).toBe(expectedPhase);
  });

  it.each([
    ['stop', 'idle'],
    ['stop the oven take the tray out', 'speaking'],
  ])('two sentences after "Stop the oven.", hearing "%s" gives the phase %s', (heardText, expectedPhase) => {
    const state = reduceEvents(
      ...createSpeakingEvents('Stop the oven.'),
      { type: 'sentenceStarted', sentence: 'Take the tray out.' },
      { type: 'sentenceStarted', sentence: 'Let it cool.' },
      createResult(heardText),
    );

    expect(state.phase).toBe(expectedPhase);
  });

  it('takes a follow-up without the wake phrase', () => {
    const state = reduceEvents(...createSpeakingEvents('Tea or coffee?'), REPLY_END, createResult('coffee'), SILENCE);

    expect(state.turn).toEqual({ command: 'Coffee' });
  });

  it('does not answer a late echo of the reply', () => {
    const events = [...createSpeakingEvents('Get off at the next stop.'), REPLY_END];

    expect(reduceEvents(...events, createResult('the next stop'), SILENCE).turn).toBeUndefined();
  });

  it('answers the words of an echo when the user repeats them', () => {
    const utterance = [createResult('the next stop'), SILENCE];

    const state = reduceEvents(
      ...createSpeakingEvents('Get off at the next stop.'),
      REPLY_END,
      ...utterance,
      ...utterance,
    );

    expect(state.turn).toEqual({ command: 'The next stop' });
  });

  it.each([
    ['The long one or the short one?', 'The short one'],
    ['¿Quieres la larga o la versión corta?', 'La versión corta'],
    ['要蓝色的还是红色的？', '红色的'],
  ])('takes the last choice of "%s" as an answer', (question, command) => {
    const state = reduceEvents(...createSpeakingEvents(question), REPLY_END, createResult(command), SILENCE);

    expect(state.turn).toEqual({ command });
  });

  it('does not listen for a follow-up while muted', () => {
    expect(reduceEvents(...createSpeakingEvents('Done.'), MUTE, REPLY_END).phase).toBe('idle');
  });
});

it('needs the wake phrase again after MAX_TURNS_PER_WAKE', () => {
  const turn = [createResult('and then what'), SILENCE, REPLY_END];
  const turns = Array.from({ length: MAX_TURNS_PER_WAKE }, () => turn).flat();

  const state = reduceEvents({ type: 'listenRequested' }, ...turns);

  expect(state).toMatchObject({ phase: 'idle', turnCount: MAX_TURNS_PER_WAKE });
});
