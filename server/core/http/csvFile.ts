// An answer that a spreadsheet opens. Its byte order mark keeps accents whole, and no text becomes a formula.
import { stringify } from 'csv-stringify/sync';

export type CsvRow = (string | number | null | undefined)[];

export class CsvFile {
  private readonly parts: Buffer[] = [];
  bytes = 0;

  constructor(readonly name: string) {}

  add(rows: CsvRow[]): this {
    const bom = this.parts.length === 0;
    // A spreadsheet set for another separator would otherwise split text there.
    const quoted_match = /[;\t\r\n]/;
    const part = Buffer.from(
      stringify(rows, { bom, quoted_match, escape_formulas: true, record_delimiter: 'windows' }),
    );
    this.parts.push(part);
    this.bytes += part.length;
    return this;
  }

  content(): Buffer {
    return Buffer.concat(this.parts);
  }
}
