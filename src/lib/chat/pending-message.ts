import * as v from 'valibot';

export const attachmentSchema = v.object({
  file: v.object({ uri: v.string(), name: v.string(), mimeType: v.string() }),
  width: v.number(),
  height: v.number(),
});

// Later releases read this format from the device, so a new field needs a default.
export const pendingMessageSchema = v.object({
  id: v.string(),
  orderId: v.string(),
  body: v.string(),
  attachment: v.nullable(attachmentSchema),
  createdAt: v.string(),
  /** A transient failure is retried after the next reconnect; any other waits for the user. */
  failure: v.nullable(v.object({ message: v.string(), isTransient: v.boolean() })),
});

export type Attachment = v.InferOutput<typeof attachmentSchema>;
export type PendingMessage = v.InferOutput<typeof pendingMessageSchema>;
