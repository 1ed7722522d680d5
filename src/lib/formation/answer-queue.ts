import * as v from 'valibot';

import { toApiError, type ApiError } from '@/api/errors';
import { mergeAnswers, type Answers } from '@/lib/formation/answers';
import { STEPS, type Step } from '@/lib/formation/steps';
import type { KeyValueStore } from '@/lib/services/security';
import { readStoredValue } from '@/lib/stored-value';

export const AUTOSAVE_DELAY_MS = 700;

/** A wizard form: a step's own, or a person's as opened from that step. */
export interface FormLocation {
  step: Step;
  personId?: string;
}

export interface PendingAnswers extends FormLocation {
  answers: Answers;
  /** Why the last attempt to save these answers failed. */
  error?: ApiError;
}

const storedEntriesSchema = v.array(
  v.object({
    step: v.picklist(STEPS),
    personId: v.optional(v.string()),
    // The server validates the fields, and ignores any that it no longer knows.
    answers: v.looseObject({ people: v.optional(v.array(v.looseObject({ id: v.string() }))) }),
  }),
);

export function getAnswerStorageKey(orderId: string): string {
  return `order-answers.${orderId}`;
}

function isSameForm(first: FormLocation, second: FormLocation): boolean {
  return (
    first.personId === second.personId &&
    (first.personId !== undefined || first.step === second.step)
  );
}

export function findPendingAnswers(
  entries: PendingAnswers[],
  location: FormLocation,
): PendingAnswers | undefined {
  return entries.find((entry) => isSameForm(entry, location));
}

/** Returns a form's starting values. Another form may hold newer answers about the same people. */
export function restoreAnswers(
  saved: Answers,
  entries: PendingAnswers[],
  location: FormLocation,
): Answers {
  return entries.reduce(
    (merged, entry) =>
      mergeAnswers(
        merged,
        isSameForm(entry, location) ? entry.answers : { people: entry.answers.people },
      ),
    saved,
  );
}

/** Two forms edit the same people, and a retry of one must not undo the other's newer answers. */
function updatePeople(entry: PendingAnswers, people: Answers['people']): PendingAnswers {
  if (!people || !entry.answers.people) return entry;
  return { ...entry, answers: mergeAnswers(entry.answers, { people }) };
}

/** Keeps each form's answers in `storage` from the moment they are typed until they are saved. */
export class AnswerQueue {
  private entries: PendingAnswers[] = [];
  private readonly listeners = new Set<() => void>();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private lastFlush: Promise<void> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStore,
    private readonly storageKey: string,
    private readonly saveAnswers: (answers: Answers) => Promise<unknown>,
  ) {}

  readonly getEntries = (): PendingAnswers[] => this.entries;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  async load(): Promise<void> {
    this.publish((await readStoredValue(this.storage, this.storageKey, storedEntriesSchema)) ?? []);
  }

  /** Replaces the form's pending answers, and saves them once typing pauses. */
  stage(location: FormLocation, answers: Answers): void {
    const otherEntries = this.entries
      .filter((entry) => !isSameForm(entry, location))
      .map((entry) => updatePeople(entry, answers.people));
    const error = findPendingAnswers(this.entries, location)?.error;
    this.store([...otherEntries, { ...location, answers, error }]);
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.flush(), AUTOSAVE_DELAY_MS);
  }

  /** Saves every form's answers, one request at a time. A failure stays on its entry. */
  flush(): Promise<void> {
    clearTimeout(this.timer);
    this.lastFlush = this.lastFlush.then(async () => {
      for (const entry of this.entries) await this.saveEntry(entry);
    });
    return this.lastFlush;
  }

  /** Forgets a person, so that no later save creates them again. */
  async discardPerson(personId: string): Promise<void> {
    await this.lastFlush;
    const otherEntries = this.entries.filter((entry) => entry.personId !== personId);
    this.store(
      otherEntries.map(({ answers, ...entry }) => ({
        ...entry,
        answers: { ...answers, people: answers.people?.filter(({ id }) => id !== personId) },
      })),
    );
  }

  private async saveEntry(entry: PendingAnswers): Promise<void> {
    try {
      await this.saveAnswers(entry.answers);
      // Answers typed during the request are a new entry, which stays.
      this.store(this.entries.filter((candidate) => candidate !== entry));
    } catch (error) {
      this.publish(
        this.entries.map((candidate) =>
          candidate === entry ? { ...entry, error: toApiError(error) } : candidate,
        ),
      );
    }
  }

  private store(entries: PendingAnswers[]): void {
    this.publish(entries);
    const stored = entries.map(({ step, personId, answers }) => ({ step, personId, answers }));
    if (stored.length === 0) void this.storage.removeItem(this.storageKey);
    else void this.storage.setItem(this.storageKey, JSON.stringify(stored));
  }

  private publish(entries: PendingAnswers[]): void {
    this.entries = entries;
    this.listeners.forEach((listener) => listener());
  }
}
