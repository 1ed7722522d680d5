import { AnswerQueue, AUTOSAVE_DELAY_MS } from '@/lib/formation/answer-queue';
import { createFakeSecurityService } from '@test/services/security';

const KEY = 'answers';

function createQueue(storage = createFakeSecurityService().secureStore) {
  const save = jest.fn(async (_answers: unknown) => {});
  return { queue: new AnswerQueue(storage, KEY, save), save, storage };
}

beforeEach(() => jest.useFakeTimers());

it('saves only the latest answers once typing pauses', async () => {
  const { queue, save } = createQueue();

  queue.stage({ step: 'name' }, { proposed_name: 'A' });
  queue.stage({ step: 'name' }, { proposed_name: 'Ac' });
  await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);

  expect(save.mock.calls).toEqual([[{ proposed_name: 'Ac' }]]);
});

it('removes saved answers from storage', async () => {
  const { queue, storage } = createQueue();

  queue.stage({ step: 'name' }, { proposed_name: 'Acme' });
  await queue.flush();

  expect(await storage.getItem(KEY)).toBeNull();
});

it('restores answers whose save failed', async () => {
  const { queue, save, storage } = createQueue();
  save.mockRejectedValue(new Error('offline'));
  queue.stage({ step: 'name' }, { proposed_name: 'Acme' });
  await queue.flush();

  const restarted = createQueue(storage).queue;
  await restarted.load();

  expect(restarted.getEntries()).toEqual([{ step: 'name', answers: { proposed_name: 'Acme' } }]);
});

it('keeps answers that were typed during a save', async () => {
  const { queue, save } = createQueue();
  save.mockImplementationOnce(async () => queue.stage({ step: 'name' }, { proposed_name: 'Acme' }));

  queue.stage({ step: 'name' }, { proposed_name: 'Ac' });
  await queue.flush();

  expect(queue.getEntries()).toMatchObject([{ answers: { proposed_name: 'Acme' } }]);
});

it('saves one form although another is refused', async () => {
  const { queue, save } = createQueue();
  save.mockRejectedValueOnce(new Error('refused'));

  queue.stage({ step: 'shareholders' }, { nominal_value: 'one' });
  queue.stage({ step: 'name' }, { proposed_name: 'Acme' });
  await queue.flush();

  expect(queue.getEntries().map(({ step }) => step)).toEqual(['shareholders']);
});

it("does not undo a person's newer answers when another form's are retried", async () => {
  const { queue, save } = createQueue();
  save.mockRejectedValueOnce(new Error('refused'));
  queue.stage({ step: 'shareholders' }, { people: [{ id: 'sam', shares_held: '1.5' }] });
  queue.stage(
    { step: 'directors', personId: 'sam' },
    { people: [{ id: 'sam', shares_held: '2' }] },
  );
  await queue.flush();

  await queue.flush();

  expect(save).toHaveBeenLastCalledWith({ people: [{ id: 'sam', shares_held: '2' }] });
});

it('never sends a discarded person', async () => {
  const { queue, save } = createQueue();
  queue.stage({ step: 'shareholders' }, { people: [{ id: 'sam' }, { id: 'jo' }] });
  queue.stage({ step: 'directors', personId: 'jo' }, { people: [{ id: 'jo', surname: 'L' }] });

  await queue.discardPerson('jo');
  await queue.flush();

  expect(save.mock.calls).toEqual([[{ people: [{ id: 'sam' }] }]]);
});

it('ignores stored data of an unknown shape', async () => {
  const { queue, storage } = createQueue();
  await storage.setItem(KEY, '{"step":1}');

  await queue.load();

  expect(queue.getEntries()).toEqual([]);
});
