import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import {
  buildDirector,
  createCompleteOrder,
  createDraft,
  expectHeading,
  getButton,
  getCharges,
  getField,
  goToNextStep,
  OFFICE,
  selectBirthDate,
  setPaymentOutcome,
  takePhoto,
} from './support/formation';
import { setPushPermission } from './support/monitoring';
import { goOffline } from './support/network';
import { callApi, completeSignIn, signIn } from './support/session';

const NAME = 'Hartwell Pottery Ltd';

function readOrder({ id, token }: { id: string; token: string }) {
  return callApi('GET', `/orders/${id}`, { token });
}

async function expectOrderStatusScreen(page: Page) {
  await expect(page).toHaveURL(/\/orders\/[\w-]+$/);
}

test('a name without Ltd shows an inline error and keeps Next disabled', async ({ page }) => {
  await page.goto((await createDraft(page)).url);

  await getField(page, 'Company name').fill('Hartwell Pottery');

  await expect(page.getByRole('alert')).toHaveText('The name must end in Limited or Ltd.');
  await expect(getButton(page, 'Next')).toBeDisabled();
});

test('a taken name shows the company that holds it', async ({ page }) => {
  await page.goto((await createDraft(page)).url);

  await getField(page, 'Company name').fill('The Acme Joinery Ltd');

  await expect(page.getByText('ACME JOINERY LIMITED', { exact: true })).toBeVisible();
  await expect(getButton(page, 'Next')).toBeDisabled();
});

test('a sole founder completes a Standard order, which goes to identity review', async ({
  page,
}) => {
  await setPushPermission(page, 'granted');
  const { token } = await signIn(page);
  await page.goto('/formation');
  await getButton(page, 'Choose Standard').click();

  await getField(page, 'Company name').fill('Hartwell Pottery');
  await getButton(page, 'Add Ltd').click();
  await goToNextStep(page, 'Where is it based?');

  await getField(page, 'Building and street').fill('2 Kiln Yard');
  await getField(page, 'Town or city').fill('Stoke-on-Trent');
  await getField(page, 'Postcode').fill('st14ab');
  await goToNextStep(page, 'Who runs it?');

  await getButton(page, 'Add a director').click();
  await getField(page, 'First and middle names').fill('Sam');
  await getField(page, 'Last name').fill('Okafor');
  await selectBirthDate(page, '1990-06-01');
  await getButton(page, 'Use “British”').click();
  await page.getByRole('switch', { name: /Lives at the registered office/ }).click();
  await getButton(page, 'Save person').click();
  await goToNextStep(page, 'Who owns it?');
  await goToNextStep(page, 'Who controls it?');
  await expect(page.getByText(/Owns 75% or more of the shares/)).toBeVisible();
  await goToNextStep(page, 'What will it do?');

  await page.getByRole('searchbox', { name: 'Search activities' }).fill('pottery');
  await page.getByRole('checkbox', { name: /23410/ }).click();
  await goToNextStep(page, 'Verify each director');

  await getButton(page, 'Add photo ID for Sam Okafor').click();
  await getButton(page, 'Continue').click();
  await takePhoto(page);
  await getButton(page, 'Take a selfie for Sam Okafor').click();
  await takePhoto(page);
  await goToNextStep(page, 'Check everything');

  await page.getByRole('checkbox', { name: /I confirm/ }).click();
  await getButton(page, 'Continue to payment').click();
  const checkout = page.waitForEvent('popup');
  await getButton(page, 'Pay £118').click();
  await getButton(await checkout, 'Approve').click();

  await expectOrderStatusScreen(page);
  const timeline = page.getByRole('list', { name: 'Timeline' });
  await expect(timeline.getByRole('listitem', { name: /^Done: Paid/ })).toBeVisible();
  await expect(
    timeline.getByRole('listitem', { name: /^In progress: Identity review/ }),
  ).toBeVisible();
  const id = page.url().split('/').at(-1)!;
  expect(await readOrder({ id, token })).toMatchObject({
    state: 'identity_review',
    proposed_name: NAME,
    office: OFFICE,
    people: [{ dob: '1990-06-01', home_address: OFFICE, shares_held: 100 }],
    timeline: [{ state: 'paid' }, { state: 'identity_review' }],
  });
  expect(await getCharges(id)).toHaveLength(1);
});

test('choosing a package while signed out starts the wizard after sign-in', async ({ page }) => {
  await page.goto('/formation');

  await getButton(page, 'Choose Pro').click();
  await completeSignIn(page);

  await expectHeading(page, 'Name your company');
});

test('a declined payment leaves the draft and allows a new attempt', async ({ page }) => {
  const order = await createCompleteOrder(page);
  await setPaymentOutcome(order.id, 'decline');
  await page.goto(order.url);

  await getButton(page, 'Pay £118').click();
  await expect(page.getByRole('alert')).toContainText('Your bank declined the payment.');
  expect((await readOrder(order)).state).toBe('draft');

  await setPaymentOutcome(order.id, 'succeed');
  await getButton(page, 'Pay £118').click();
  await expectOrderStatusScreen(page);
  expect(await getCharges(order.id)).toHaveLength(1);
});

test('a payment that times out after charging settles by itself with one charge', async ({
  page,
}) => {
  const order = await createCompleteOrder(page);
  await setPaymentOutcome(order.id, 'timeout_after_charge');
  await page.goto(order.url);

  await getButton(page, 'Pay £118').click();

  await expectOrderStatusScreen(page);
  expect(await getCharges(order.id)).toHaveLength(1);
});

test('cancelling an abandoned checkout unlocks the draft', async ({ page }) => {
  const order = await createCompleteOrder(page);
  await setPaymentOutcome(order.id, 'require_action');
  await page.goto(order.url);
  const checkout = page.waitForEvent('popup');
  await getButton(page, 'Pay £118').click();
  await (await checkout).close();

  await getButton(page, 'Cancel payment').click();
  await getButton(page, 'Back').click();

  await expectHeading(page, 'Check everything');
  expect(await getCharges(order.id)).toHaveLength(0);
});

test('a draft resumes on another device with what was typed', async ({ page, openDevice }) => {
  const draft = await createDraft(page, { proposed_name: NAME });
  await page.goto(draft.url);
  await getField(page, 'Building and street').fill('2 Kiln Yard');
  await expect.poll(async () => (await readOrder(draft)).office.line_1).toBe('2 Kiln Yard');

  const secondPage = await openDevice();
  await signIn(secondPage, draft.email);
  await secondPage.goto('/formation');
  await getButton(secondPage, /Hartwell Pottery Ltd.*Step 2 of 9/).click();

  await expect(getField(secondPage, 'Building and street')).toHaveValue('2 Kiln Yard');
});

test('a person typed offline survives closing the app', async ({ page }) => {
  const draft = await createDraft(page, { proposed_name: NAME, office: OFFICE });
  await page.goto(draft.url);
  await getButton(page, 'Add a director').click();
  const goOnline = await goOffline(page);
  await getField(page, 'First and middle names').fill('Sam');
  await expect(page.getByText('Kept on this phone')).toBeVisible();

  await page.goto('/formation');
  await goOnline();
  await page.goto(draft.url);

  await expect(getButton(page, /^Sam Director/)).toBeVisible();
});

test('a shareholder who passes 25% must give the details of a PSC', async ({ page }) => {
  const shareholder = {
    ...buildDirector('Jo', 'Lindqvist', '25'),
    roles: ['shareholder'],
    dob: null,
  };
  const people = [buildDirector('Sam', 'Okafor', '75'), shareholder];
  const draft = await createDraft(page, { proposed_name: NAME, office: OFFICE, people });
  await page.goto(`${draft.url}?step=shareholders`);

  await getField(page, 'Shares held by Jo Lindqvist').fill('26');
  await goToNextStep(page, 'Who controls it?');

  await expect(page.getByRole('alert')).toHaveText('Enter the date of birth.');
  await expect(getButton(page, 'Next')).toBeDisabled();
});

test('a photo comes from the library when the camera is denied', async ({ page }) => {
  const draft = await createDraft(page, { people: [buildDirector('Sam', 'Okafor', '1')] });
  await page.evaluate(() => localStorage.setItem('preview.cameraPermission', 'blocked'));
  await page.goto(`${draft.url}?step=identity`);
  await getButton(page, 'Add photo ID for Sam Okafor').click();

  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (
    await chooser
  ).setFiles({ name: 'id.png', mimeType: 'image/png', buffer: await page.screenshot() });
  await getButton(page, 'Use photo').click();

  await expect(getButton(page, 'Replace Photo ID for Sam Okafor')).toBeVisible();
});

test('a personal code is refused with its cause, then saved as typed', async ({ page }) => {
  const draft = await createDraft(page, { people: [buildDirector('Sam', 'Okafor', '1')] });
  await page.goto(`${draft.url}?step=identity`);
  await getButton(page, /^Personal code/).click();

  await getField(page, 'Code for Sam Okafor').fill('a1b-2h3d');
  await getButton(page, 'Save code').click();
  await expect(page.getByRole('alert')).toContainText('11');
  await getField(page, 'Code for Sam Okafor').fill('a1b-2h3d 4e5f');
  await getButton(page, 'Save code').click();

  await expect(page.getByText('Saved and encrypted')).toBeVisible();
});

test('a removed person leaves the application', async ({ page }) => {
  const people = [buildDirector('Sam', 'Okafor', '50'), buildDirector('Jo', 'Lindqvist', '50')];
  const draft = await createDraft(page, { office: OFFICE, people });
  await page.goto(`${draft.url}?step=directors`);
  await getButton(page, /^Jo Lindqvist/).click();
  await getField(page, 'Last name').fill('Lind');

  await getButton(page, 'Remove person').click();
  await getButton(page, 'Remove').click();

  await expectHeading(page, 'Who runs it?');
  expect((await readOrder(draft)).people).toMatchObject([{ forenames: 'Sam', share_percent: 100 }]);
});

test('an order with changes requested is edited and resubmitted', async ({ page }) => {
  const order = await createCompleteOrder(page, 'changes_requested');
  await page.goto(order.url);

  await getButton(page, 'Edit Registered office').click();
  await getField(page, 'Building and street').fill('3 Kiln Yard');
  await getButton(page, 'Done').click();
  await page.getByRole('checkbox', { name: /I confirm/, checked: false }).click();
  await getButton(page, 'Resubmit').click();

  await expectOrderStatusScreen(page);
  expect(await readOrder(order)).toMatchObject({
    state: 'identity_review',
    office: { line_1: '3 Kiln Yard' },
  });
});

test('a deleted draft leaves the list of applications', async ({ page }) => {
  await createDraft(page, { proposed_name: NAME });
  await page.goto('/formation');

  await getButton(page, `Delete the draft of ${NAME}`).click();
  await getButton(page, 'Delete').click();

  await expect(getButton(page, 'Choose Standard')).toBeVisible();
  await expect(page.getByText(NAME)).toBeHidden();
});
