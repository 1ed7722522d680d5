import * as v from 'valibot';

import type { KeyValueStore } from '@/lib/services/security';

/** Returns the JSON under `key`, or null if it is absent, unreadable or does not fit `schema`. */
export async function readStoredValue<Value>(
  store: Pick<KeyValueStore, 'getItem'>,
  key: string,
  schema: v.GenericSchema<Value>,
): Promise<Value | null> {
  try {
    return v.parse(schema, JSON.parse((await store.getItem(key)) ?? 'null'));
  } catch {
    return null;
  }
}
