import { z } from 'zod';

const pushPayloadSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('alert'),
    alert_id: z.string(),
    company_number: z.string(),
    section: z.string(),
  }),
  z.object({ type: z.literal('order'), order_id: z.string() }),
  z.object({ type: z.literal('chat'), order_id: z.string() }),
]);

export type PushPayload = z.infer<typeof pushPayloadSchema>;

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
  return pushPayloadSchema.safeParse(data).data ?? null;
}
