import * as v from 'valibot';

import { Observable } from '@/lib/chat/observable';
import type { KeyValueStore } from '@/lib/services/security';

export interface StorageOptions {
  storage: KeyValueStore;
  /** The device could not read or store a list. The items in memory are unaffected. */
  onStorageError: () => void;
}

/** Returns the valid items in the stored `json`, which may be absent or corrupt. */
function parseItems<Item>(json: string | null, itemSchema: v.GenericSchema<Item>): Item[] {
  try {
    const entries = v.parse(v.array(v.unknown()), JSON.parse(json ?? '[]'));
    return entries.filter((entry): entry is Item => v.is(itemSchema, entry));
  } catch {
    return [];
  }
}

/** An observable list that is written to storage after each change. */
export class StoredList<Item> {
  readonly items = new Observable<Item[]>([]);

  private restoration?: Promise<void>;
  private lastWrite = Promise.resolve();
  private isWriteQueued = false;
  private isDiscarded = false;

  constructor(
    private readonly key: string,
    private readonly itemSchema: v.GenericSchema<Item>,
    private readonly options: StorageOptions,
  ) {}

  /** Puts the items of an earlier run before the current ones. Repeated calls load them once. */
  restore(): Promise<void> {
    this.restoration ??= this.options.storage
      .getItem(this.key)
      .then((json) => this.items.set([...parseItems(json, this.itemSchema), ...this.items.get()]))
      .catch(this.options.onStorageError);
    return this.restoration;
  }

  /** Replaces the items. All changes made during one write are stored by the next one. */
  setItems(items: Item[]): void {
    this.items.set(items);
    if (this.isWriteQueued) return;
    this.isWriteQueued = true;
    this.lastWrite = this.lastWrite
      .then(() => this.writeItems())
      .catch(this.options.onStorageError);
  }

  /** Empties the list after sign-out, and stops writing to the cleared storage. */
  discard(): void {
    this.isDiscarded = true;
    this.items.set([]);
  }

  private async writeItems(): Promise<void> {
    await this.restore();
    this.isWriteQueued = false;
    if (this.isDiscarded) return;
    await this.options.storage.setItem(this.key, JSON.stringify(this.items.get()));
  }
}
