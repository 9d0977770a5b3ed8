import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  BALANCED_READINGS,
  createChemical,
  createPool,
  createTest,
  getTimestamp,
} from '../../../dev/scenarios/factories';
import {
  doublePressControl,
  fillFields,
  getControl,
  PLAN_CARD,
  pressControls,
  renderApp,
  runEvent,
} from '../../utils/app';

const LOW_CHLORINE = { fc: 1, tc: 1 };
const SHORT_STOCK = {
  pools: [createPool({ volumeL: 25000, units: 'metric' })],
  chemicals: [createChemical({ quantity: 0.3 })],
};

async function openPlan(readings, data) {
  const app = await renderApp({
    tests: [createTest({ ...BALANCED_READINGS, ...readings })],
    ...data,
  });
  await pressControls(PLAN_CARD);
  return app;
}

describe('with 0.3 L in stock and a 0.5 L dose', () => {
  test('the step says how much is missing', async () => {
    await openPlan(LOW_CHLORINE, SHORT_STOCK);

    expect(screen.getByText('You have 0.3 L, 200 mL short')).toBeOnTheScreen();
  });

  test('a double tap makes one Treatment and empties the stock', async () => {
    const { readData } = await openPlan(LOW_CHLORINE, SHORT_STOCK);

    await doublePressControl('Mark as done');

    expect(await readData()).toMatchObject({
      treatments: [{ quantity: 0.5 }],
      chemicals: [{ quantity: 0 }],
    });
  });

  test('marking it done warns that the stock is at 0', async () => {
    await openPlan(LOW_CHLORINE, SHORT_STOCK);

    await pressControls('Mark as done');

    expect(screen.getByText(/now at 0/)).toBeOnTheScreen();
  });

  test('undo restores 0.3 L', async () => {
    const { readData } = await openPlan(LOW_CHLORINE, SHORT_STOCK);

    await pressControls('Mark as done', 'Undo Raise chlorine');

    expect(await readData()).toMatchObject({
      treatments: [],
      chemicals: [{ quantity: 0.3 }],
      recommendations: [{ state: 'open' }],
    });
  });
});

test('the second half of a double tap does not complete the next step', async () => {
  const { readData } = await openPlan({ ...LOW_CHLORINE, ph: 8.4 });

  await act(async () => fireEvent.press(getControl('Mark as done')));
  await pressControls('Mark as done');

  expect((await readData()).treatments).toHaveLength(1);
});

test('acid cannot be marked done before the baking soda that it counts on', async () => {
  await openPlan({ ph: 8.4, ta: 40 });

  await pressControls(/^Step 2/);

  expect(getControl('Mark as done')).toBeDisabled();
});

test('skipping a step recomputes the next one', async () => {
  await openPlan({ ph: 8.4, ta: 40 });

  await pressControls('Skip');

  expect(screen.getByText('9.6 fl oz')).toBeOnTheScreen();
});

test('switching product changes the amount and its form', async () => {
  await openPlan({ ph: 8.4 });

  await pressControls(/change product$/, /^Dry acid/);

  expect(screen.getByText('2 lb')).toBeOnTheScreen();
});

test('the amount really poured is logged', async () => {
  const { readData } = await openPlan(LOW_CHLORINE);
  await pressControls('Change amount');

  await fillFields({ 'Amount added': '0,25' });
  await pressControls('gal', 'Save as done');

  expect((await readData()).treatments).toMatchObject([
    { quantity: 0.25, unit: 'gal', productName: 'Liquid chlorine' },
  ]);
});

test('the suggested amount is converted when only its unit is changed', async () => {
  await openPlan(LOW_CHLORINE);

  await pressControls('Change amount', 'gal');

  expect(screen.getByLabelText('Amount added')).toHaveDisplayValue('0.2');
});

test('a product added from the plan sets the amount by its strength', async () => {
  await openPlan(LOW_CHLORINE);
  await pressControls('Add Liquid chlorine to inventory');

  await fillFields({ Strength: '5', 'In stock': '2' });
  await pressControls('Save chemical');

  expect(screen.getByText('51.2 fl oz')).toBeOnTheScreen();
});

test('"Why this amount?" uses the owner’s numbers', async () => {
  await openPlan(LOW_CHLORINE);

  await pressControls('Why this amount?');

  expect(
    screen.getByText('In your 10,000 gal, 25.6 fl oz of liquid chlorine 10% adds 2 ppm.'),
  ).toBeOnTheScreen();
});

test('the saturation index is given in the owner’s words', async () => {
  await openPlan({ ch: 1000 });

  expect(screen.getByText('Scaling as tested')).toBeOnTheScreen();
});

test('total chlorine below free chlorine suggests another strip', async () => {
  await openPlan({ tc: 1 });

  expect(screen.getByText(/Try another strip/)).toBeOnTheScreen();
});

test('a plan that turns 3 days old withdraws its doses', async () => {
  const { clock } = await openPlan(LOW_CHLORINE);

  await runEvent(() => clock.advanceHours(72));

  expect(screen.getByText('Time for a new test')).toBeOnTheScreen();
  expect(screen.queryByText('Mark as done')).toBeNull();
});

test('the retest reminder is scheduled once, 6 h after acid', async () => {
  const { notifier } = await openPlan({ ph: 8.4 });

  await pressControls(/^Remind me to retest/);

  expect(notifier.listPending()).toMatchObject([
    { title: 'Time to retest', fireAt: getTimestamp(0, '16:00') },
  ]);
});

test('the retest reminder opens New Test', async () => {
  const { notifier } = await openPlan({ ph: 8.4 });
  await pressControls(/^Remind me to retest/);

  await runEvent(() =>
    notifier.emitResponse({ action: 'open', data: notifier.listPending()[0].data }),
  );

  expect(screen.getByRole('button', { name: 'Save test' })).toBeOnTheScreen();
});
