import * as v from 'valibot';

import type { KeyValueStore } from '@/lib/services/security';

const INDEX_KEY = 'account-keys';

/** Encrypted storage for the signed-in user's unsent work. Signing out clears it. */
export interface AccountStorage extends KeyValueStore {
  clear(): Promise<void>;
}

/** The secure store cannot list its keys, so an index records them. Operations run in order. */
export function createAccountStorage(store: KeyValueStore): AccountStorage {
  let lastOperation: Promise<unknown> = Promise.resolve();

  function enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  async function readKeys(): Promise<string[]> {
    return v.parse(v.array(v.string()), JSON.parse((await store.getItem(INDEX_KEY)) ?? '[]'));
  }

  return {
    getItem: (key) => enqueue(() => store.getItem(key)),
    setItem: (key, value) =>
      enqueue(async () => {
        const keys = await readKeys();
        if (!keys.includes(key)) await store.setItem(INDEX_KEY, JSON.stringify([...keys, key]));
        await store.setItem(key, value);
      }),
    removeItem: (key) =>
      enqueue(async () => {
        await store.removeItem(key);
        const keys = (await readKeys()).filter((storedKey) => storedKey !== key);
        await store.setItem(INDEX_KEY, JSON.stringify(keys));
      }),
    clear: () =>
      enqueue(async () => {
        await Promise.all((await readKeys()).map((key) => store.removeItem(key)));
        await store.removeItem(INDEX_KEY);
      }),
  };
}
