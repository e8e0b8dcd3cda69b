// What the data layer needs of a device's storage. Phones, browsers and tests each supply it.
import type { Attachment } from '../stores/slices/outbox';

/** Text rows, grouped by scope. Operations take effect in the order they were asked for. */
export interface RowStore {
  read(scope: string): Promise<Map<string, string>>;
  /** All or nothing. A null deletes its row. */
  write(scope: string, rows: ReadonlyMap<string, string | null>): Promise<void>;
  /** With no scope, everything. */
  wipe(scope?: string): Promise<void>;
}

export interface SecretStore {
  read(key: string): Promise<string | null>;
  write(key: string, value: string | null): Promise<void>;
}

/** Copies of the files in drafts and the outbox: a picker's own file may be gone by the next launch. */
export interface FileStore {
  keep(id: string, file: Attachment): Promise<void>;
  /** Where the copy can be shown from in this run of the app, or null if it is gone. */
  locate(id: string): Promise<string | null>;
  /** Adds the copy to an upload as `file`. False if it is gone. */
  attach(id: string, file: Attachment, form: FormData): Promise<boolean>;
  remove(id: string): Promise<void>;
}

/** Copies of pictures that the member has seen, by file id. */
export interface PictureStore {
  /** Their sizes, oldest first. Null where none can be kept. */
  list(): Promise<Map<string, number> | null>;
  /** From a link or a file on this device. Resolves to its size. */
  save(id: string, uri: string): Promise<number>;
  locate(id: string): Promise<string | null>;
  remove(id: string): Promise<void>;
}

/** A browser's tabs share the `own` rows and the secrets. */
export interface OtherTabs {
  onWrite(listener: (scope: string, key: string, value: string | null) => void): void;
  onSecretRemoved(key: string, listener: () => void): void;
  /** Resolves to false, with the work not done, while another tab works under that name. */
  takeTurn(name: string, work: () => Promise<void>): Promise<boolean>;
}

export interface DeviceStorage {
  /** Copies of the server's records, which can be fetched again. */
  cache: RowStore;
  /** What exists nowhere else: the outbox, drafts and settings. */
  own: RowStore;
  secrets: SecretStore;
  files: FileStore;
  pictures: PictureStore;
  otherTabs?: OtherTabs;
}
