import { fireEvent, screen } from '@testing-library/react-native';

import type { NameCheck, Order, OrderPerson, Payment, StepProblem } from '@/api/generated';
import { STEPS, type Step } from '@/lib/formation/steps';

import type { FakeRoutes } from './fake-api';
import { advanceTime, renderApp } from './render-app';
import type { createFakeServices } from './services';
import { buildUser } from './session';

export const ORDER_ID = '0c6f3a52-8a1e-4d0c-9b5e-7f1a2c3d4e01';
export const ORDER_PATH = `/orders/${ORDER_ID}`;

const ADDRESS = {
  line_1: '2 Kiln Yard',
  line_2: '',
  town: 'Stoke-on-Trent',
  postcode: 'ST1 4AB',
  country: 'United Kingdom',
};
export const PRICE = {
  fee_pence: 10_000,
  service_pence: 1500,
  vat_pence: 300,
  amount_pence: 11_800,
};

export function buildPerson(overrides: Partial<OrderPerson> = {}): OrderPerson {
  return {
    id: 'sam',
    version: 1,
    roles: ['director', 'shareholder', 'psc'],
    full_name: 'Sam Okafor',
    forenames: 'Sam',
    surname: 'Okafor',
    former_names: '',
    dob: '1990-06-01',
    nationality: 'British',
    country_of_residence: 'United Kingdom',
    home_address: { ...ADDRESS, line_1: '14 Elm Row' },
    service_address_source: 'registered_office',
    service_address: ADDRESS,
    resolved_service_address: ADDRESS,
    shares_held: 100,
    share_percent: 100,
    declared_control: [],
    control_nature: ['ownership-of-shares-75-to-100-percent'],
    control_descriptions: ['Owns 75% or more of the shares'],
    id_status: 'pending',
    id_failure_reason: '',
    has_id_document: false,
    has_selfie: false,
    has_personal_code: false,
    id_document_url: null,
    selfie_url: null,
    ...overrides,
  };
}

export function buildSteps(problemsByStep: Partial<Record<Step, StepProblem[]>> = {}) {
  return STEPS.map((step) => ({
    step,
    is_complete: !problemsByStep[step],
    problems: problemsByStep[step] ?? [],
  }));
}

export function buildPayment(overrides: Partial<Payment>): Payment {
  return {
    status: 'succeeded',
    amount_pence: PRICE.amount_pence,
    action_url: null,
    return_url: 'duly://orders',
    decline_reason: '',
    refund: null,
    ...overrides,
  };
}

/** A draft that is ready to pay for. */
export function buildOrder(overrides: Partial<Order> = {}): Order {
  const timestamp = '2027-01-10T09:00:00Z';
  return {
    id: ORDER_ID,
    package: 'standard',
    state: 'draft',
    version: 0,
    proposed_name: 'Hartwell Pottery Ltd',
    name_status: 'available',
    office: ADDRESS,
    jurisdiction: 'england-wales',
    registered_email: 'sam@example.com',
    people: [buildPerson()],
    share_capital: { shares: 100, nominal_pence: 100, total_text: '£100.00' },
    sic_codes: [{ code: '23410', title: 'Manufacture of ceramic articles' }],
    statements: [],
    steps: buildSteps(),
    first_incomplete_step: 'payment',
    compliance_checks: [],
    warnings: [],
    price: PRICE,
    payment: null,
    package_service_address: null,
    allowed_actions: ['edit', 'delete', 'pay'],
    timeline: [],
    agent_requests: [],
    deadlines: [],
    company_number: null,
    incorporated_on: null,
    created_at: timestamp,
    updated_at: timestamp,
    state_changed_at: timestamp,
    paid_at: null,
    ...overrides,
  };
}

export function buildNameCheck(overrides: Partial<NameCheck> = {}): NameCheck {
  return {
    name: 'Hartwell Pottery Ltd',
    error: null,
    requirements: [],
    status: 'available',
    conflict: null,
    sensitive_words: [],
    ...overrides,
  };
}

interface WizardOptions {
  order?: Order;
  routes?: FakeRoutes;
  services?: ReturnType<typeof createFakeServices>;
}

/** Opens the wizard at `query`, such as `step=name`. Saving succeeds unless `routes` differ. */
export async function renderWizard(
  query: string,
  { order = buildOrder(), routes, services }: WizardOptions = {},
) {
  const app = await renderApp({
    url: `${ORDER_PATH}/wizard?${query}`,
    user: buildUser(),
    services,
    routes: { [`GET ${ORDER_PATH}`]: order, [`PATCH ${ORDER_PATH}`]: order, ...routes },
  });
  await screen.findByText(/^Step \d/);
  return app;
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(getButton(name));
  await advanceTime(100);
}
