import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SavingStatus {
  /** Why the last write failed; null when it worked. */
  problem: 'full' | 'failed' | null;
  /** How many stored records could not be read. */
  setAside: number;
}

const initialState: SavingStatus = { problem: null, setAside: 0 };

export const savingSlice = createSlice({
  name: 'saving',
  initialState,
  reducers: {
    savingChanged(status, { payload }: PayloadAction<Partial<SavingStatus>>) {
      Object.assign(status, payload);
    },
  },
});

export const { savingChanged } = savingSlice.actions;
