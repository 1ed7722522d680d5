import { fireEvent, screen } from 'expo-router/testing-library';

import { ErrorReply } from '@test/fake-api';
import { getButton, ORDER_ID } from '@test/formation';
import { AGENT_ORDER_PATH, buildAgentOrder, renderAsAgent } from '@test/orders';
import { pressButton } from '@test/press-button';

const UPLOAD_CERTIFICATE = `POST ${AGENT_ORDER_PATH}/certificate`;

const filedOrder = buildAgentOrder({
  state: 'awaiting_register',
  allowed_actions: ['record_rejection', 'upload_certificate'],
});

function renderForm(uploadReply: object = filedOrder) {
  return renderAsAgent(`/agent/${ORDER_ID}/certificate`, {
    [`GET ${AGENT_ORDER_PATH}`]: filedOrder,
    [UPLOAD_CERTIFICATE]: uploadReply,
  });
}

async function fillFields() {
  fireEvent.changeText(screen.getByLabelText('Company number'), '16904412');
  await pressButton(/^Date of incorporation/);
  fireEvent.changeText(screen.getByLabelText('Date'), '2027-01-09');
}

async function submitForm() {
  await fillFields();
  await pressButton(/Choose a PDF/);
  await pressButton('Complete application');
  await pressButton('Send certificate');
}

it('needs a file', async () => {
  await renderForm();

  await fillFields();

  expect(getButton('Complete application')).toBeDisabled();
});

it('uploads the number and date, and returns to the order', async () => {
  const { api, view } = await renderForm();

  await submitForm();

  const { body } = api.getRequests(UPLOAD_CERTIFICATE)[0];
  expect([body.get('company_number'), body.get('incorporated_on')]).toEqual([
    '16904412',
    '2027-01-09',
  ]);
  expect(view.getPathname()).toBe(`/agent/${ORDER_ID}`);
});

it('refuses a number with a missing digit, which would name another company', async () => {
  await renderForm();
  await fillFields();
  await pressButton(/Choose a PDF/);
  fireEvent.changeText(screen.getByLabelText('Company number'), '1690441');

  await pressButton('Complete application');

  expect(screen.getByText('Enter all 8 characters, as on the certificate.')).toBeOnTheScreen();
  expect(screen.queryByText('Send the certificate?')).toBeNull();
});

it('shows a refused number and keeps the file', async () => {
  const message = 'Another application already has this company number.';
  await renderForm(new ErrorReply(400, 'invalid', message, { company_number: message }));

  await submitForm();

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByText('certificate.pdf')).toBeOnTheScreen();
});

it('says when another agent has completed the order', async () => {
  const message = "This application is complete, so it can't be given a certificate.";
  await renderForm(new ErrorReply(409, 'invalid_transition', message));

  await submitForm();

  expect(screen.getByText(message)).toBeOnTheScreen();
});
