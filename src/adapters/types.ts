import type { ComponentType } from 'react';
import type { ByteString } from '../primitives/byteString';

export interface Endpoint {
  host: string;
  port: number;
  useTls: boolean;
}

/** Called asynchronously and in order: `onConnect`, any number of `onData`, one `onClose`. */
interface SocketHandlers {
  onConnect(): void;
  onData(chunk: ByteString): void;
  onClose(errorMessage?: string): void;
}

export interface Socket {
  /** `onWritten` is called when the operating system has accepted `data`. */
  write(data: ByteString, onWritten: () => void): void;
  close(): void;
}

export type OpenSocket = (endpoint: Endpoint, handlers: SocketHandlers) => Socket;

export type SqlValue = string | number | Uint8Array | null;

export interface SqliteConnection {
  executeScript(script: string): Promise<void>;
  queryRows<Row>(statement: string, parameters: SqlValue[]): Promise<Row[]>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Paths are relative to the store's root directory, because the iOS container moves. */
export interface FileStore {
  /** Creates missing parent directories and replaces an existing file. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  readFile(path: string): Promise<Uint8Array>;
  /** Returns null when no file exists at `path`. */
  getFileUri(path: string): Promise<string | null>;
  /** Deletes recursively. A missing directory is not an error. */
  deleteDirectory(path: string): Promise<void>;
  getTotalSize(): Promise<number>;
}

export interface NetworkState {
  isOffline: boolean;
  isWifi: boolean;
}

export interface NetworkMonitor {
  getState(): NetworkState;
  /** Returns the function that removes `listener`. */
  addListener(listener: () => void): () => void;
}

export interface PickedImage {
  uri: string;
  width: number;
  height: number;
}

type ImagePickResult =
  { status: 'picked'; image: PickedImage } | { status: 'cancelled' } | { status: 'denied' };

export interface EncodedImage {
  bytes: Uint8Array;
  width: number;
  height: number;
}

export interface ImageLibrary {
  pickImage(): Promise<ImagePickResult>;
  /** Scales down to `maxDimension` on the long side. The JPEG carries no source metadata. */
  encodeJpeg(
    image: PickedImage,
    options: { maxDimension: number; quality: number },
  ): Promise<EncodedImage>;
}

export interface PickedDocument {
  name: string;
  size: number;
  readBytes(): Promise<Uint8Array>;
}

/** Hands content to other apps. */
export interface Sharing {
  shareFile(uri: string, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface HtmlViewProps {
  /** A complete, sanitised document. */
  html: string;
  /** Receives the `href` of a tapped link. The view itself never navigates. */
  onLinkPress(url: string): void;
}

/** Everything that the app needs from the device. Each entry point supplies one implementation. */
export interface Adapters {
  openSocket: OpenSocket;
  openDatabase(): Promise<SqliteConnection>;
  secureStore: KeyValueStore;
  settingsStorage: KeyValueStore;
  /** Files that must persist, such as a draft's image. */
  documentFiles: FileStore;
  /** Files that the system may delete, such as decoded attachments. */
  cacheFiles: FileStore;
  network: NetworkMonitor;
  imageLibrary: ImageLibrary;
  /** Returns null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  sharing: Sharing;
  HtmlView: ComponentType<HtmlViewProps>;
  /** Sets the colour scheme of the system's views inside the app, such as pickers. */
  setAppearance(appearance: 'system' | 'dark' | 'light'): void;
  getRandomBytes(byteCount: number): Uint8Array;
}
