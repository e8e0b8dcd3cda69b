// Every limit of size and time that the app and the server both enforce.

const MB = 1024 * 1024;
export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const LIMITS = {
  nameChars: 120,
  messageChars: 4096,
  captionChars: 1024,
  noteChars: 10_000,
  handOverNoteChars: 1000,
  searchChars: 200,
  tagChars: 30,
  tagsPerContact: 50,
  pageSize: 40,
  maxPageSize: 200,
  maxMemberPageSize: 2000,
  bulkAssign: 200,
  tabCount: 1000,
  requestBytes: MB,
  requestDepth: 16,
  webhookBytes: 4 * MB,
  mediaBytes: { image: 5 * MB, video: 16 * MB, audio: 16 * MB, document: 100 * MB },
  windowMs: DAY,
  closingSoonMs: 4 * HOUR,
  scheduleMinMs: MINUTE,
  scheduleMaxMs: 30 * DAY,
  undoMs: 10_000,
  /** How long after a person's answer a chat still counts as load. */
  busyMs: 5 * MINUTE,
  /** How long routing passes over someone who gave a chat up. */
  skipMs: 15 * MINUTE,
  staleMs: DAY,
  lapseMs: 7 * DAY,
  snoozeMaxMs: 90 * DAY,
  reportDays: 366,
  exportRows: 50_000,
  departments: 50,
  spansPerDay: 6,
  closedDates: 366,
  awayMessageChars: 1000,
} as const;
