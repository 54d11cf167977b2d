import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Accent } from '@/constants/accents';
import type { ColorScheme } from '@/constants/theme';

export interface AppearanceState {
  mode: ColorScheme | 'system';
  accent: Accent;
  textScale: number;
}

const initialState: AppearanceState = { mode: 'system', accent: 'violet', textScale: 1 };

/** Belongs to the device and not to a user, so it outlives a sign-out. */
export const appearanceSlice = createSlice({
  name: 'appearance',
  initialState,
  reducers: {
    appearanceChanged: (state, action: PayloadAction<Partial<AppearanceState>>) => ({ ...state, ...action.payload }),
  },
  selectors: {
    selectAppearance: (state) => state,
  },
});

export const { appearanceChanged } = appearanceSlice.actions;
export const { selectAppearance } = appearanceSlice.selectors;
