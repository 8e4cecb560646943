import type { PackSource } from '@chalkpack/core/install/source';
import type { ByteRange, Files, Random, SqlDatabase } from '@chalkpack/core/ports';
import type { ComponentType } from 'react';
import type { AlertServices } from './alerts';
import type { AnswerServices } from './answers';
import type { CaptureServices } from './capture';
import type { VoiceServices } from './voice';

export interface Databases {
  openRecords(): Promise<SqlDatabase>;
  /** The records file as it is, readable or not. */
  exportRecords(): Promise<Uint8Array>;
  /** `path` is relative to the app's folder, and must exist. */
  openPack(path: string): Promise<SqlDatabase>;
}

export interface AppFiles extends Files {
  /** An address from which an image view or an engine can load the file. */
  uri(path: string): Promise<string>;
}

export interface PickedFile {
  name: string;
  size: number;
  uri: string;
  /** Check `size` first: this loads the whole file. */
  read(): Promise<Uint8Array>;
}

export interface PickedDocument extends PickedFile {
  readPart(range: ByteRange): Promise<Uint8Array>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface Speaker {
  /** Settles when the speech ends or is stopped. */
  speak(text: string): Promise<void>;
  stop(): void;
}

export interface DeviceInfo {
  model: string;
  system: string;
  appVersion: string;
  /** In bytes; null when the system will not say, and 0 on a phone that can run no model. */
  totalMemory: number | null;
}

/** Shows a date or a time, and opens the system's picker for it. */
export interface DateTimeInputProps {
  mode: 'date' | 'time';
  /** For screen readers; the caller draws any visible label. */
  label: string;
  value: Date;
  onChange: (value: Date) => void;
}

export interface SystemServices {
  sha256(bytes: Uint8Array): Promise<ArrayBuffer>;
  newId(): string;
  now(): Date;
  random: Random;
  device: DeviceInfo;
  /** Opens the system's file picker. Null when the user backs out. */
  pickFile(): Promise<PickedDocument | null>;
  shareFile(file: SharedFile): Promise<void>;
  /** Shares a file in the app's folder, without loading it. */
  shareStoredFile(path: string, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
  openLink(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Keeps the screen on until the function that it returns is called. */
  keepAwake(): () => void;
}

/** All that the app takes from the device. Each entry point fills it in. */
export type Services = SystemServices &
  AlertServices &
  AnswerServices &
  CaptureServices &
  VoiceServices & {
    backendUrl: string;
    databases: Databases;
    files: AppFiles;
    packSource: PackSource;
    speaker: Speaker;
    DateTimeInput: ComponentType<DateTimeInputProps>;
  };
