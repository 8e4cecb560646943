import type { Manifest, PackFileName } from '@chalkpack/schemas/manifest';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface DownloadStatus {
  /** What the server offered when last asked. */
  manifest: Manifest | null;
  phase: 'idle' | 'checking' | 'downloading' | 'unpacking';
  file: PackFileName | null;
  doneBytes: number;
  totalBytes: number;
  secondsLeft: number | null;
  /** Why the last attempt failed, in the user's words. */
  problem: string | null;
}

const initialState: DownloadStatus = {
  manifest: null,
  phase: 'idle',
  file: null,
  doneBytes: 0,
  totalBytes: 0,
  secondsLeft: null,
  problem: null,
};

export const downloadSlice = createSlice({
  name: 'download',
  initialState,
  reducers: {
    downloadChanged(status, { payload }: PayloadAction<Partial<DownloadStatus>>) {
      Object.assign(status, payload);
    },
  },
});

export const { downloadChanged } = downloadSlice.actions;
