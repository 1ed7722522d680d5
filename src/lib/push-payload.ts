import * as v from 'valibot';

const pushPayloadSchema = v.variant('type', [
  v.object({
    type: v.literal('alert'),
    alert_id: v.string(),
    company_number: v.string(),
    section: v.string(),
  }),
  v.object({ type: v.literal('order'), order_id: v.string() }),
  v.object({ type: v.literal('chat'), order_id: v.string() }),
]);

export type PushPayload = v.InferOutput<typeof pushPayloadSchema>;

/** The shape of the server's sender. The app only receives pushes. */
export interface PushSender {
  send: (
    deviceToken: { platform: 'ios' | 'android'; value: string },
    title: string,
    body: string,
    data: PushPayload,
  ) => Promise<void>;
}

/** Returns null for data that this release does not know, such as a type added later. */
export function parsePushPayload(data: unknown): PushPayload | null {
  const result = v.safeParse(pushPayloadSchema, data);
  return result.success ? result.output : null;
}
