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

/** Copies of queued attachments, by client id: a picker's own file may be gone by the next launch. */
export interface FileStore {
  keep(id: string, file: Attachment): Promise<void>;
  /** Where the copy can be shown from in this run of the app, or null if it is gone. */
  locate(id: string): Promise<string | null>;
  /** Adds the copy to an upload as `file`. False if it is gone. */
  attach(id: string, file: Attachment, form: FormData): Promise<boolean>;
  remove(id: string): Promise<void>;
}

export interface DeviceStorage {
  /** Copies of the server's records, which can be fetched again. */
  cache: RowStore;
  /** What exists nowhere else: the outbox, drafts and settings. */
  own: RowStore;
  secrets: SecretStore;
  files: FileStore;
}
