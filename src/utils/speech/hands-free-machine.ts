// The hands-free conversation as a pure reducer. state/voice/controller.ts performs what each state implies.
import { containsUserStop, findWakePhraseEnd, isEcho, isStopCommand, isUnspokenStopCommand } from './commands';
import {
  capitalizeTranscript,
  EMPTY_TRANSCRIPT,
  getTranscriptText,
  sliceTranscript,
  type Transcript,
} from './transcript';

/** Continuous background speech has no silence, so a length also ends a command or discards an idle transcript. */
export const MAX_TRANSCRIPT_LENGTH = 1000;

/** Keeps a radio or a passenger from starting paid turns without end. */
export const MAX_TURNS_PER_WAKE = 10;

export type HandsFreePhase = 'idle' | 'listening' | 'thinking' | 'speaking';

export type RecognitionFailure = 'permission' | 'language' | 'network' | 'unavailable';

/** What the thinking and speaking phases respond to. */
export type Turn = { command: string } | { failure: RecognitionFailure };

export interface HandsFreeState {
  phase: HandsFreePhase;
  isMuted: boolean;
  /** Changes whenever the recognizer must restart with an empty transcript. */
  recognitionId: number;
  /** The index in the recognizer's transcript at which the command starts. */
  commandIndex: number;
  /** The command so far. */
  transcript: Transcript;
  turn?: Turn;
  /** The turns since the last wake phrase or tap. */
  turnCount: number;
  /** The sentences of the latest reply that have started. */
  spokenSentences: string[];
}

export type HandsFreeEvent =
  | { type: 'listenRequested' | 'cancelled' | 'silenceElapsed' | 'recognitionStarted' }
  | { type: 'muteChanged'; isMuted: boolean }
  | { type: 'transcriptChanged'; transcript: Transcript }
  | { type: 'recognitionFailed'; failure: RecognitionFailure }
  | { type: 'sentenceStarted'; sentence: string }
  | { type: 'replyEnded'; allowsFollowUp: boolean };

export const INITIAL_HANDS_FREE_STATE: HandsFreeState = {
  phase: 'idle',
  isMuted: false,
  recognitionId: 0,
  commandIndex: 0,
  transcript: EMPTY_TRANSCRIPT,
  turnCount: 0,
  spokenSentences: [],
};

export function reduceHandsFree(state: HandsFreeState, event: HandsFreeEvent): HandsFreeState {
  const isListening = state.phase === 'listening';
  switch (event.type) {
    case 'listenRequested':
      return isListening
        ? state
        : { ...enterPhase(state, 'listening'), isMuted: false, turnCount: 0, spokenSentences: [] };
    case 'cancelled':
      return enterPhase(state, 'idle');
    case 'muteChanged':
      return { ...(isListening && event.isMuted ? enterPhase(state, 'idle') : state), isMuted: event.isMuted };
    case 'recognitionStarted':
      // A restart during a command, as after a permission prompt, gives a transcript without the wake phrase.
      return state.commandIndex === 0 ? state : { ...state, commandIndex: 0 };
    case 'transcriptChanged':
      if (state.isMuted) return state;
      return isListening ? extendCommand(state, event.transcript) : detectCommand(state, event.transcript);
    case 'silenceElapsed':
      return isListening ? endCommand(state) : state;
    case 'recognitionFailed':
      return isListening ? startTurn(state, { failure: event.failure }) : state;
    case 'sentenceStarted':
      if (!state.turn) return state;
      return { ...state, phase: 'speaking', spokenSentences: [...state.spokenSentences, event.sentence] };
    case 'replyEnded':
      if (!state.turn) return state;
      return enterPhase(state, event.allowsFollowUp && canFollowUp(state) ? 'listening' : 'idle');
  }
}

function canFollowUp(state: HandsFreeState): boolean {
  return !state.isMuted && state.turnCount < MAX_TURNS_PER_WAKE;
}

function enterPhase(state: HandsFreeState, phase: HandsFreePhase): HandsFreeState {
  const recognitionId = state.recognitionId + 1;
  return { ...state, phase, recognitionId, commandIndex: 0, transcript: EMPTY_TRANSCRIPT, turn: undefined };
}

function startTurn(state: HandsFreeState, turn: Turn): HandsFreeState {
  return { ...enterPhase(state, 'thinking'), turn, turnCount: state.turnCount + 1, spokenSentences: [] };
}

/** Outside the listening phase, only the wake phrase and an interruption have an effect. */
function detectCommand(state: HandsFreeState, transcript: Transcript): HandsFreeState {
  const text = getTranscriptText(transcript);
  const isWakePhraseEcho = state.turn && findWakePhraseEnd(state.spokenSentences.join(' ')) !== undefined;
  if (!isWakePhraseEcho && findWakePhraseEnd(text) !== undefined) {
    // The recognizer keeps running, so that a question in the same breath is not cut.
    return extendCommand(
      { ...state, phase: 'listening', turn: undefined, turnCount: 0, spokenSentences: [] },
      transcript,
    );
  }
  if (state.turn) return isInterruption(state, text) ? enterPhase(state, 'idle') : state;
  return text.length > MAX_TRANSCRIPT_LENGTH ? enterPhase(state, 'idle') : state;
}

function isInterruption({ phase, spokenSentences }: HandsFreeState, heardText: string): boolean {
  if (containsUserStop(heardText, spokenSentences)) return true;
  // While thinking, a word such as "para" can be the continuation of a question after a pause.
  return phase === 'speaking' && isUnspokenStopCommand(heardText, spokenSentences);
}

function extendCommand(state: HandsFreeState, transcript: Transcript): HandsFreeState {
  const text = getTranscriptText(transcript);
  // A revision can respell the wake phrase, so its last known position is kept.
  const commandIndex = findWakePhraseEnd(text) ?? state.commandIndex;
  const nextState = {
    ...state,
    commandIndex,
    transcript: capitalizeTranscript(sliceTranscript(transcript, commandIndex)),
  };
  return text.length - commandIndex > MAX_TRANSCRIPT_LENGTH ? endCommand(nextState) : nextState;
}

function endCommand(state: HandsFreeState): HandsFreeState {
  const command = getTranscriptText(state.transcript).trim();
  if (command === '' || isStopCommand(command)) return enterPhase(state, 'idle');
  // An echo occurs once, so the same words a second time are the user's.
  if (isEcho(command, state.spokenSentences)) return { ...enterPhase(state, 'listening'), spokenSentences: [] };
  return startTurn(state, { command });
}
