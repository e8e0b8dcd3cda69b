// The next state, under construction. A collection is copied once however many updates touch it.
import type { AppState } from '../stores/state';

type Collection = {
  [Key in keyof AppState]: AppState[Key] extends ReadonlyMap<string, unknown> ? Key : never;
}[keyof AppState];
type Entry<Key extends Collection> = AppState[Key] extends ReadonlyMap<string, infer Value> ? Value : never;

export class StateDraft {
  readonly state: AppState;
  private readonly copies = new Set<unknown>();

  constructor(previous: AppState) {
    this.state = { ...previous };
  }

  edit<Key extends Collection>(key: Key): Map<string, Entry<Key>> {
    const current = this.state[key] as Map<string, Entry<Key>>;
    if (this.copies.has(current)) return current;
    const copy = new Map(current);
    this.copies.add(copy);
    Object.assign(this.state, { [key]: copy });
    return copy;
  }

  editList<Item>(list: readonly Item[]): Item[] {
    if (this.copies.has(list)) return list as Item[];
    const copy = [...list];
    this.copies.add(copy);
    return copy;
  }

  remove(key: Collection, id: string): void {
    if (this.state[key].has(id)) this.edit(key).delete(id);
  }

  removeWhere<Key extends Collection>(key: Key, unwanted: (entry: Entry<Key>) => boolean): void {
    for (const [id, entry] of this.state[key]) if (unwanted(entry as Entry<Key>)) this.remove(key, id);
  }

  /** Makes `id` the most recent entry, and forgets the oldest beyond `limit`. */
  putRecent<Key extends Collection>(key: Key, id: string, entry: Entry<Key>, limit: number): void {
    const entries = this.edit(key);
    entries.delete(id);
    entries.set(id, entry);
    for (const oldest of entries.keys()) {
      if (entries.size <= limit) break;
      entries.delete(oldest);
    }
  }

  isDeleted(...ids: (string | null | undefined)[]): boolean {
    return ids.some((id) => id && this.state.deleted.has(id));
  }
}

/** The higher number wins, and an equal one overwrites. */
export function supersedes(incoming: { seq: number }, held: { seq: number } | null | undefined): boolean {
  return !held || incoming.seq >= held.seq;
}

/** A record that was fetched again unchanged is kept as held, so that nothing redraws for it. */
export function isUnchanged(incoming: { seq: number }, held: { seq: number } | undefined): boolean {
  return incoming.seq === held?.seq && JSON.stringify(incoming) === JSON.stringify(held);
}
