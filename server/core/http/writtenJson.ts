// An answer that is JSON already. It skips its schema, so its maker must take the fields from that schema.
export class WrittenJson {
  constructor(readonly text: string) {}
}
