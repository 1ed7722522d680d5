import * as v from 'valibot';

import type { Observable } from '@/lib/chat/observable';
import { attachmentSchema, type Attachment } from '@/lib/chat/pending-message';
import { StoredList, type StorageOptions } from '@/lib/chat/stored-list';

export const DRAFTS_STORAGE_KEY = 'chat-drafts';

// Later releases read this format from the device, so a new field needs a default.
const draftSchema = v.object({
  orderId: v.string(),
  text: v.string(),
  attachment: v.nullable(attachmentSchema),
});

export type Draft = v.InferOutput<typeof draftSchema>;

export interface DraftsOptions extends StorageOptions {
  deleteFile: (uri: string) => void;
}

/** Returns the order's draft, which is empty if `drafts` has none. */
export function findDraft(drafts: Draft[], orderId: string): Draft {
  // Text typed before the stored drafts were restored comes last, and is the newer.
  const draft = drafts.findLast((candidate) => candidate.orderId === orderId);
  return draft ?? { orderId, text: '', attachment: null };
}

/** What the user has typed or attached in each chat and not sent, kept on the device. */
export class Drafts {
  readonly items: Observable<Draft[]>;

  private readonly list: StoredList<Draft>;

  constructor(private readonly options: DraftsOptions) {
    this.list = new StoredList(DRAFTS_STORAGE_KEY, draftSchema, options);
    this.items = this.list.items;
  }

  restore(): Promise<void> {
    return this.list.restore();
  }

  getDraft(orderId: string): Draft {
    return findDraft(this.items.get(), orderId);
  }

  setText(orderId: string, text: string): void {
    this.saveDraft({ ...this.getDraft(orderId), text });
  }

  /** Deletes the local copy of the photo that `attachment` replaces. */
  setAttachment(orderId: string, attachment: Attachment | null): void {
    const previous = this.getDraft(orderId);
    this.saveDraft({ ...previous, attachment });
    this.deletePhoto(previous);
  }

  /** Empties the draft but keeps its photo's file, which now belongs to the outbox. */
  clearDraft(orderId: string): void {
    this.saveDraft({ orderId, text: '', attachment: null });
  }

  /** Deletes the drafts and their photos after sign-out. */
  discard(): void {
    this.items.get().forEach((draft) => this.deletePhoto(draft));
    this.list.discard();
  }

  private saveDraft(draft: Draft): void {
    const others = this.items.get().filter(({ orderId }) => orderId !== draft.orderId);
    this.list.setItems(draft.text || draft.attachment ? [...others, draft] : others);
  }

  private deletePhoto({ attachment }: Draft): void {
    if (attachment) this.options.deleteFile(attachment.file.uri);
  }
}
