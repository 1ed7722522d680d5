import { z } from 'zod';

export const attachmentSchema = z.object({
  file: z.object({ uri: z.string(), name: z.string(), mimeType: z.string() }),
  width: z.number(),
  height: z.number(),
});

// Later releases read this format from the device, so a new field needs a default.
export const pendingMessageSchema = z.object({
  id: z.string(),
  orderId: z.string(),
  body: z.string(),
  attachment: attachmentSchema.nullable(),
  createdAt: z.string(),
  /** A transient failure is retried after the next reconnect; any other waits for the user. */
  failure: z.object({ message: z.string(), isTransient: z.boolean() }).nullable(),
});

export type Attachment = z.infer<typeof attachmentSchema>;
export type PendingMessage = z.infer<typeof pendingMessageSchema>;
