// Rows in PostgreSQL's binary format, which the database reads three times as fast as JSON. `pg` cannot write it.
import { type Reader, sql } from './reader';

/** Appends a value that is not null. */
type Encode = (out: Output, value: never, elementOid: number) => void;

interface Column {
  name: string;
  oid: number;
  /** An array's name is that of its elements after an underscore. */
  type: string;
  element_oid: number;
}

export interface RowLayout {
  oid: number;
  columns: Column[];
}

/** By table name. */
export type RowLayouts = Record<string, RowLayout>;

const POSTGRES_EPOCH = Date.UTC(2000, 0);
const UUID_CHARS = 36;
/** Where each byte's two digits start, between the hyphens. */
const UUID_PAIRS = [0, 2, 4, 6, 9, 11, 14, 16, 19, 21, 24, 26, 28, 30, 32, 34];
const NOT_HEX = -256;
const HEX_DIGITS = Int16Array.from({ length: 128 }, (_, code) => {
  const digit = Number.parseInt(String.fromCharCode(code), 16);
  return Number.isNaN(digit) ? NOT_HEX : digit;
});
const NULL_LENGTH = -1;
const JSONB_VERSION = '\x01';
/** Ends a word, and says that it has no positions. */
const LEXEME_END = '\0\0\0';
const MAX_BYTES_PER_CHAR = 3;
const USUAL_BYTES_PER_VALUE = 48;

export async function readRowLayouts(db: Reader): Promise<RowLayouts> {
  const tables = await db.rows<RowLayout & { name: string }>(sql`
    select relname as name, reltype::int4 as oid, (
      select json_agg(json_build_object(
        'name', attname, 'oid', atttypid::int4, 'type', typname, 'element_oid', typelem::int4) order by attnum)
      from pg_attribute join pg_type on pg_type.oid = atttypid where attrelid = pg_class.oid and attnum > 0) as columns
    from pg_class where relkind = 'r' and relnamespace = quote_ident(current_schema())::regnamespace`);
  return Object.fromEntries(tables.map((table) => [table.name, table]));
}

const viewOf = ({ buffer, byteOffset, length }: Buffer): DataView => new DataView(buffer, byteOffset, length);

const hexDigit = (text: string, index: number): number => HEX_DIGITS[text.charCodeAt(index)] ?? NOT_HEX;

function whole(number: number): number {
  if (!Number.isSafeInteger(number)) throw new RangeError(`${number} is not a whole number.`);
  return number;
}

class Output {
  bytes: Buffer;
  view: DataView;
  end = 0;

  constructor(size: number) {
    this.bytes = Buffer.allocUnsafe(size);
    this.view = viewOf(this.bytes);
  }

  /** Returns where they start. It may replace `bytes` and `view`. */
  reserve(size: number): number {
    this.end += size;
    if (this.end > this.bytes.length) {
      this.bytes = Buffer.concat([this.bytes], 2 * this.end);
      this.view = viewOf(this.bytes);
    }
    return this.end - size;
  }

  int32(number: number): number {
    const start = this.reserve(4);
    this.view.setInt32(start, number);
    return start;
  }

  int64(number: bigint): void {
    const start = this.reserve(8);
    this.view.setBigInt64(start, number);
  }

  /** Refuses a number that does not fit. */
  checkedInt(number: number, size: number): void {
    const start = this.reserve(size);
    this.bytes.writeIntBE(whole(number), start, size);
  }

  text(text: string): void {
    const start = this.reserve(text.length * MAX_BYTES_PER_CHAR);
    this.end = start + this.bytes.write(text, start);
  }

  /** One dimension, no flags, and counted from 1. */
  arrayHeader(elementOid: number, length: number): void {
    for (const number of [1, 0, elementOid, length, 1]) this.int32(number);
  }

  /** A value after its length. */
  field(encode: Encode, value: unknown, elementOid = 0): void {
    const start = this.int32(NULL_LENGTH);
    if (value === null || value === undefined) return;
    encode(this, value as never, elementOid);
    this.view.setInt32(start, this.end - start - 4);
  }
}

const encodeText: Encode = (out, text: string) => out.text(text);

/** A row has up to ten of these, and `Buffer`'s own hex decoding costs a call into Node for each. */
const encodeUuid: Encode = (out, id: string) => {
  let at = out.reserve(UUID_PAIRS.length);
  for (const pair of UUID_PAIRS) {
    const byte = hexDigit(id, pair) * 16 + hexDigit(id, pair + 1);
    if (byte < 0 || id.length !== UUID_CHARS) throw new RangeError('That is not an id.');
    out.bytes[at++] = byte;
  }
};

function arrayOf(encodeElement: Encode): Encode {
  return (out, values: unknown[], elementOid) => {
    out.arrayHeader(elementOid, values.length);
    for (const value of values) out.field(encodeElement, value);
  };
}

const ENCODINGS: Record<string, Encode> = {
  text: encodeText,
  uuid: encodeUuid,
  _text: arrayOf(encodeText),
  _uuid: arrayOf(encodeUuid),
  bool: (out, isTrue: boolean) => out.checkedInt(Number(isTrue), 1),
  int2: (out, number: number) => out.checkedInt(number, 2),
  int4: (out, number: number) => out.checkedInt(number, 4),
  int8: (out, number: number) => out.int64(BigInt(whole(number))),
  timestamptz: (out, time: string) => out.int64(BigInt(Date.parse(time) - POSTGRES_EPOCH) * 1000n),
  jsonb: (out, value: unknown) => out.text(JSONB_VERSION + JSON.stringify(value)),
  tsvector(out, spaced: string) {
    const words = [...new Set(spaced.match(/[^ ]+/g))];
    out.int32(words.length);
    out.text([...words, ''].join(LEXEME_END));
  },
};

/** A value for a parameter whose type is an array of the table's rows. `derived` gives the columns that a row lacks. */
export function binaryRows<Row>(
  layout: RowLayout,
  rows: Row[],
  derived: Record<string, (row: Row) => unknown> = {},
): Buffer {
  const encodings = layout.columns.map(({ type }) => ENCODINGS[type] as Encode);
  const derivations = layout.columns.map(({ name }) => derived[name]);
  const encodeRow: Encode = (out, row: Row) => {
    out.int32(layout.columns.length);
    layout.columns.forEach(({ name, oid, element_oid }, index) => {
      const derive = derivations[index];
      out.int32(oid);
      out.field(encodings[index] as Encode, derive ? derive(row) : row[name as keyof Row], element_oid);
    });
  };
  const out = new Output(rows.length * layout.columns.length * USUAL_BYTES_PER_VALUE);
  arrayOf(encodeRow)(out, rows as never, layout.oid);
  return out.bytes.subarray(0, out.end);
}
