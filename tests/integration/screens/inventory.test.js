import { screen } from '@testing-library/react-native';

import { createChemical, createDose, createTest } from '../../../dev/scenarios/factories';
import { fillFields, pressControls, renderApp } from '../../utils/app';

const chemical = createChemical({ quantity: 0.5, unit: 'gal', lowThreshold: 1 });

async function openInventory(data) {
  const app = await renderApp(data);
  await pressControls('Inventory');
  return app;
}

test('choosing a kind fills in its name, strength and unit', async () => {
  const { readData } = await openInventory();
  await pressControls('Add chemical', 'Dry acid');

  await fillFields({ 'In stock': '5' });
  await pressControls('Save chemical');

  expect((await readData()).chemicals).toMatchObject([
    { kind: 'ph_down', name: 'Dry acid', strengthPct: 93.2, unit: 'lb', quantity: 5 },
  ]);
});

test.each(['0', '101'])('a strength of %s is blocked', async (strength) => {
  await openInventory();
  await pressControls('Add chemical');

  await fillFields({ Strength: strength, 'In stock': '1' });
  await pressControls('Save chemical');

  expect(screen.getByText(/^Enter a value above 0, up to 100/)).toBeOnTheScreen();
});

test('changing the unit keeps the stock the same', async () => {
  const { readData } = await openInventory({ chemicals: [chemical] });

  await pressControls(/^Liquid chlorine, /, 'fl oz', 'Save chemical');

  expect((await readData()).chemicals).toMatchObject([
    { quantity: 64, lowThreshold: 128, unit: 'fl oz' },
  ]);
});

test('a restock adds across units', async () => {
  await openInventory({ chemicals: [chemical] });
  await pressControls('Restock Liquid chlorine', 'fl oz');

  await fillFields({ 'Amount bought': '128' });
  await pressControls('Add to stock');

  expect(screen.getByText('1.5 gal')).toBeOnTheScreen();
});

test('"Needed" lists a product that the plan calls for and the owner lacks', async () => {
  await openInventory({ chemicals: [chemical], tests: [createTest({ ch: 100 })] });

  await pressControls('Needed (2)');

  expect(
    screen.getByRole('button', { name: 'Calcium chloride, Not owned. Your plan needs 18 lb' }),
  ).toBeOnTheScreen();
});

test('the shopping list gives amounts', async () => {
  const { files } = await openInventory({
    chemicals: [chemical],
    tests: [createTest({ ch: 100 })],
  });

  await pressControls('Share shopping list');

  expect(files.sharedItems[0].text).toBe(
    'Shopping list for Backyard\n• Liquid chlorine: buy at least 64 fl oz\n• Calcium chloride: buy at least 18 lb',
  );
});

test('low stock shows on the Dashboard', async () => {
  await renderApp({ chemicals: [chemical] });

  expect(
    screen.getByRole('button', { name: 'Low on liquid chlorine, 0.5 gal left' }),
  ).toBeOnTheScreen();
});

test('deleting a chemical leaves its doses readable', async () => {
  await openInventory({
    chemicals: [chemical],
    treatments: [createDose({ chemicalId: chemical.id })],
  });

  await pressControls(/^Liquid chlorine, /, 'Delete chemical', 'Delete', 'Back', 'History');

  expect(screen.getByText('Added 0.5 L liquid chlorine')).toBeOnTheScreen();
});
