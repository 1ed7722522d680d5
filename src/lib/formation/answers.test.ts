import { buildNewPersonAnswers, mapProblemsToFields, mergeAnswers } from '@/lib/formation/answers';
import { buildOrder } from '@test/formation';

describe('buildNewPersonAnswers', () => {
  it('makes the first director the sole shareholder', () => {
    expect(buildNewPersonAnswers(buildOrder({ people: [] }), 'sam', 'directors')).toMatchObject({
      roles: ['director', 'shareholder'],
      shares_held: '100',
    });
  });

  it('gives a later director no shares', () => {
    expect(buildNewPersonAnswers(buildOrder(), 'jo', 'directors')).toMatchObject({
      roles: ['director'],
      shares_held: '',
    });
  });

  it("defaults to the package's service address", () => {
    const order = buildOrder({ package_service_address: buildOrder().office });

    expect(buildNewPersonAnswers(order, 'jo', 'directors').service_address_source).toBe('package');
  });
});

it('merges pending people by ID, without those who were removed', () => {
  const saved = { people: [{ id: 'sam', shares_held: '1' }] };
  const pending = {
    people: [
      { id: 'jo', shares_held: '2' },
      { id: 'sam', shares_held: '3' },
    ],
  };

  expect(mergeAnswers(saved, pending)).toEqual({ people: [{ id: 'sam', shares_held: '3' }] });
});

it("names a person's problem by their index in the form", () => {
  const problems = [{ person_id: 'jo', field: 'shares_held', message: 'Add a share.' }];

  expect(mapProblemsToFields(problems, { people: [{ id: 'sam' }, { id: 'jo' }] })).toEqual({
    'people.1.shares_held': 'Add a share.',
  });
});
