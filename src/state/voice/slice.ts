import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { FailureCode } from '@/services/api/failure';
import type { MicrophonePermission, RecognitionMode } from '@/services/speech/recognizer';
import {
  INITIAL_HANDS_FREE_STATE,
  reduceHandsFree,
  type HandsFreeEvent,
  type HandsFreeState,
} from '@/utils/speech/hands-free-machine';

import { sessionEnded } from '../session';

export interface MicrophoneAccess {
  permission: MicrophonePermission;
  /** Undefined if the device has no recognizer. */
  mode: RecognitionMode | undefined;
}

/** A text that is being read aloud. Its fields override the user's settings. */
export interface Reading {
  /** Distinguishes equal texts on one screen, such as two messages. */
  sourceId?: string;
  markdown: string;
  voiceId?: string;
  rate?: number;
  language?: string;
}

export interface HandsFreeChat {
  conversationId: string;
  /** Undefined selects the user's default model. */
  modelId?: string;
}

interface VoiceState {
  handsFree: HandsFreeState;
  /** Set while the hands-free screen has the focus. */
  chat?: HandsFreeChat;
  /** Why the latest command has no spoken answer. `speech` is a failure of the synthesizer. */
  replyFailure?: FailureCode | 'speech';
  /** Undefined until the first check. */
  access?: MicrophoneAccess;
  /** The recognizer has failed, and waits for a retry or a tap. */
  isRecognizerSuspended: boolean;
  isWakePhraseEnabled: boolean;
  isInForeground: boolean;
  /** Of the service that listens in the background. */
  serviceStatus: 'stopped' | 'starting' | 'running';
  /** The number of dictations, recordings and players that hold the microphone. */
  microphoneHoldCount: number;
  reading?: Reading;
}

const initialState: VoiceState = {
  handsFree: INITIAL_HANDS_FREE_STATE,
  isRecognizerSuspended: false,
  isWakePhraseEnabled: false,
  isInForeground: true,
  serviceStatus: 'stopped',
  microphoneHoldCount: 0,
};

type Conditions = Pick<
  VoiceState,
  'access' | 'isRecognizerSuspended' | 'isWakePhraseEnabled' | 'isInForeground' | 'serviceStatus'
>;

export const voiceSlice = createSlice({
  name: 'voice',
  initialState,
  reducers: {
    eventOccurred(state, { payload: event }: PayloadAction<HandsFreeEvent>) {
      state.handsFree = reduceHandsFree(state.handsFree, event);
      if (event.type === 'recognitionFailed') state.isRecognizerSuspended = true;
      if (state.handsFree.phase === 'listening') {
        state.isRecognizerSuspended = false;
        delete state.replyFailure;
      }
    },
    conditionsChanged(state, { payload }: PayloadAction<Partial<Conditions>>) {
      Object.assign(state, payload);
      // Android also reports the background during the permission prompt of a starting service.
      if (payload.isInForeground === false && state.serviceStatus === 'stopped') {
        state.handsFree = reduceHandsFree(state.handsFree, { type: 'cancelled' });
      }
    },
    chatOpened(state, { payload }: PayloadAction<HandsFreeChat>) {
      state.chat = payload;
      delete state.reading;
    },
    modelChosen(state, { payload: modelId }: PayloadAction<string>) {
      if (state.chat) state.chat.modelId = modelId;
    },
    chatClosed(state) {
      state.handsFree = { ...INITIAL_HANDS_FREE_STATE, recognitionId: state.handsFree.recognitionId + 1 };
      delete state.chat;
      delete state.replyFailure;
    },
    replyFailed(state, { payload }: PayloadAction<VoiceState['replyFailure']>) {
      state.replyFailure = payload;
    },
    microphoneHeld(state) {
      state.microphoneHoldCount += 1;
      delete state.reading;
    },
    microphoneReleased(state) {
      state.microphoneHoldCount = Math.max(state.microphoneHoldCount - 1, 0);
    },
    readingStarted(state, { payload }: PayloadAction<Reading>) {
      state.reading = payload;
    },
    readingEnded(state) {
      delete state.reading;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectVoice: (state) => state,
    selectCanDetectWakePhrase: canDetectWakePhrase,
    /** Whether hands-free has the microphone open. Only a command can be recognized off the device. */
    selectIsRecognizing(state) {
      const { handsFree, access } = state;
      const isBlocked = handsFree.isMuted || state.isRecognizerSuspended || state.microphoneHoldCount > 0;
      if (isBlocked || state.reading || !(state.isInForeground || state.serviceStatus === 'running')) return false;
      if (handsFree.phase === 'listening') return access?.permission === 'granted';
      return canDetectWakePhrase(state) && (state.isWakePhraseEnabled || state.chat !== undefined);
    },
  },
});

function canDetectWakePhrase({ access }: VoiceState): boolean {
  return access?.permission === 'granted' && access.mode?.isOnDevice === true;
}

/** Belongs to the device and not to a user, so it outlives a sign-out. */
export const voiceConsentSlice = createSlice({
  name: 'voiceConsent',
  initialState: { allowsVendorRecognition: false },
  reducers: { vendorRecognitionAllowed: () => ({ allowsVendorRecognition: true }) },
  selectors: { selectAllowsVendorRecognition: (state) => state.allowsVendorRecognition },
});

export const voiceActions = { ...voiceSlice.actions, ...voiceConsentSlice.actions };
export const { selectVoice, selectCanDetectWakePhrase, selectIsRecognizing } = voiceSlice.selectors;
export const { selectAllowsVendorRecognition } = voiceConsentSlice.selectors;
