import { screen } from '@testing-library/react-native';

import { createChemical, createTask, getTimestamp } from '../../../dev/scenarios/factories';
import { fillFields, pickDateTime, pressControls, renderApp } from '../../utils/app';

async function openTreatmentForm(data) {
  const app = await renderApp(data);
  await pressControls('Log treatment');
  return app;
}

test.each(['Chemical', 'Shock'])('"%s" deducts its amount from stock', async (kindLabel) => {
  const { readData } = await openTreatmentForm({ chemicals: [createChemical({ quantity: 2 })] });
  await pressControls(kindLabel, 'Choose a chemical', /2 L in stock/, 'mL');

  await fillFields({ 'Amount added': '250' });
  await pressControls('Save entry');

  expect((await readData()).chemicals[0].quantity).toBe(1.75);
});

test('a dose needs a chemical', async () => {
  await openTreatmentForm();

  await pressControls('Save entry');

  expect(screen.getByText('Choose the chemical you added.')).toBeOnTheScreen();
});

test('a backdated cleaning completes the matching task from its own date', async () => {
  const { readData } = await openTreatmentForm({ tasks: [createTask()] });

  await pickDateTime(/^Date:/, 'date', '2027-07-13');
  await pressControls('Brush', 'Save entry');

  expect((await readData()).tasks[0].nextDueAt).toBe(getTimestamp(6, '09:00'));
});

test('notes over 500 characters are blocked and kept', async () => {
  await openTreatmentForm();

  await fillFields({ Notes: 'x'.repeat(501) });
  await pressControls('Brush', 'Save entry');

  expect(screen.getByText('Use at most 500 characters.')).toBeOnTheScreen();
  expect(screen.getByText('501 of 500 characters')).toBeOnTheScreen();
});
