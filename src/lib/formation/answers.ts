import type {
  Order,
  OrderPerson,
  PatchedOrderInputRequest,
  PersonChangeRequest,
  StepProblem,
} from '@/api/generated';
import { UNITED_KINGDOM } from '@/lib/formation/labels';
import type { Step } from '@/lib/formation/steps';

/** A form's values have the shape of the update request, so its field names are the server's. */
export type Answers = PatchedOrderInputRequest;

const BLANK_ADDRESS = { line_1: '', line_2: '', town: '', postcode: '', country: UNITED_KINGDOM };
const FIRST_SHAREHOLDING = '100';

/** Returns `values` with `value` included or left out. */
export function toggleValue<Value>(
  values: Value[] | undefined,
  value: Value,
  isIncluded: boolean,
): Value[] {
  const otherValues = (values ?? []).filter((candidate) => candidate !== value);
  return isIncluded ? [...otherValues, value] : otherValues;
}

export function buildShareholding({ id, roles, shares_held }: OrderPerson): PersonChangeRequest {
  return { id, roles, shares_held: shares_held > 0 ? String(shares_held) : '' };
}

export function buildPersonAnswers(person: OrderPerson): PersonChangeRequest {
  return {
    ...buildShareholding(person),
    forenames: person.forenames,
    surname: person.surname,
    former_names: person.former_names,
    dob: person.dob,
    nationality: person.nationality,
    country_of_residence: person.country_of_residence,
    home_address: person.home_address,
    service_address_source: person.service_address_source,
    service_address: person.service_address,
    declared_control: person.declared_control,
  };
}

/** A person starts with the role of the step that adds them. The first also owns the company. */
export function buildNewPersonAnswers(order: Order, id: string, step: Step): PersonChangeRequest {
  const isFirst = order.people.length === 0;
  const roles = toggleValue<OrderPerson['roles'][number]>(
    step === 'directors' ? ['director'] : [],
    'shareholder',
    isFirst || step === 'shareholders',
  );
  return {
    id,
    roles,
    shares_held: isFirst ? FIRST_SHAREHOLDING : '',
    forenames: '',
    surname: '',
    former_names: '',
    dob: null,
    nationality: '',
    country_of_residence: UNITED_KINGDOM,
    home_address: BLANK_ADDRESS,
    service_address_source: order.package_service_address ? 'package' : 'registered_office',
    service_address: BLANK_ADDRESS,
    declared_control: [],
  };
}

/** Lays `pending` over `saved`. People are matched by ID, and keep only the fields of `saved`. */
export function mergeAnswers(saved: Answers, pending: Answers): Answers {
  const people = saved.people?.map((person) => {
    const changes = Object.entries(pending.people?.find(({ id }) => id === person.id) ?? {});
    return { ...person, ...Object.fromEntries(changes.filter(([field]) => field in person)) };
  });
  return { ...saved, ...pending, people };
}

/** Returns a message for each form field that has a problem, by its name in `answers`. */
export function mapProblemsToFields(
  problems: StepProblem[],
  answers: Answers,
): Record<string, string> {
  const errors: Record<string, string> = {};
  for (const { person_id, field, message } of problems) {
    const index = answers.people?.findIndex(({ id }) => id === person_id) ?? -1;
    if (person_id === null) errors[field] ??= message;
    else if (index !== -1) errors[`people.${index}.${field}`] ??= message;
  }
  return errors;
}
