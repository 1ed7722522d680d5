import { fireEvent, screen } from '@testing-library/react-native';

import type { NameCheck } from '@/api/generated';
import { buildNameCheck, getButton, renderWizard } from '@test/formation';
import { advanceTime } from '@test/render-app';

async function openNameStep(check: Partial<NameCheck>) {
  await renderWizard('step=name', { routes: { 'GET /name-availability': buildNameCheck(check) } });
  await advanceTime(100);
}

it('disables Next when the name has no legal ending', async () => {
  await openNameStep({ error: 'The name must end in Limited or Ltd.', status: 'not_checked' });

  expect(screen.getByRole('alert')).toHaveTextContent('The name must end in Limited or Ltd.');
  expect(getButton('Next')).toBeDisabled();
});

it('shows the company that holds a taken name', async () => {
  const status = { key: 'active', label: 'Active', tone: 'success' } as const;
  const conflict = {
    number: '08412207',
    name: 'ACME LTD',
    status,
    incorporated_on: null,
    town: 'Leeds',
  };
  await openNameStep({ status: 'taken', error: 'The name is taken.', conflict });

  expect(screen.getByText('08412207 · Leeds')).toBeOnTheScreen();
  expect(getButton('Next')).toBeDisabled();
});

it('allows Next without calling the name available when the register does not answer', async () => {
  await openNameStep({ status: 'not_checked' });

  expect(screen.queryByText('This name is available.')).toBeNull();
  expect(getButton('Next')).toBeEnabled();
});

it('warns of a sensitive word and allows Next', async () => {
  await openNameStep({ sensitive_words: ['Royal'] });

  expect(screen.getByText(/“Royal” is a sensitive word/)).toBeOnTheScreen();
  expect(getButton('Next')).toBeEnabled();
});

it("does not apply one name's result to the next", async () => {
  await openNameStep({});

  fireEvent.changeText(screen.getByLabelText('Company name'), 'Hartwell');

  expect(getButton('Next')).toBeDisabled();
});
