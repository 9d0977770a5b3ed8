import { screen } from '@testing-library/react-native';

import { createPool } from '../../../dev/scenarios/factories';
import { fillFields, pickDateTime, pressControls, PUMP_CARD, renderApp } from '../../utils/app';

const LOCATION = { lat: 40, lon: -74 };

async function openPump(poolFields, overrides) {
  await renderApp(
    { pools: [createPool({ volumeL: 75000, pumpFlowLpm: 250, ...poolFields })] },
    overrides,
  );
  await pressControls(PUMP_CARD);
}

async function setOverride(hours) {
  await pressControls('Set my hours');
  await fillFields({ 'Hours today': hours });
  await pressControls('Save');
}

test('the usage level changes the hours and their reason', async () => {
  await openPump();

  await pressControls('Heavy');

  expect(screen.getByText(/heavy use adds 0\.5\. That comes to 12\.5 h\./)).toBeOnTheScreen();
});

test('an override shows on the Dashboard', async () => {
  await openPump();

  await setOverride('6,5');
  await pressControls('Back');

  expect(screen.getByText('Run the pump 6.5 h')).toBeOnTheScreen();
});

test('an override can be reset', async () => {
  await openPump();
  await setOverride('6');

  await pressControls('Reset');

  expect(screen.getByText('10 h')).toBeOnTheScreen();
});

test('a typed high of 68 °F is mild', async () => {
  await openPump();
  await pressControls(/Type this week’s high/);

  await fillFields({ 'Typical daily high': '68' });
  await pressControls('Save');

  expect(screen.getByLabelText('Season: Mild')).toBeOnTheScreen();
  expect(screen.getByLabelText('Season from your high, Counts until Jul 21')).toBeOnTheScreen();
});

test('a pool with a location gets its forecast without being asked', async () => {
  await openPump(LOCATION);

  expect(screen.getByText(/^Season from the forecast/)).toBeOnTheScreen();
});

test('without a weather source there is no refresh control', async () => {
  await openPump(LOCATION, { weatherSource: null });

  expect(screen.queryByLabelText('Refresh forecast')).toBeNull();
});

test('without watts and a price, no cost is shown', async () => {
  await openPump();

  expect(screen.getByText('See what it costs')).toBeOnTheScreen();
  expect(screen.queryByText(/\$/)).toBeNull();
});

test('watts, price and former hours give the cost and the saving', async () => {
  await openPump();
  await pressControls(/^See what it costs/);

  await fillFields({ 'Pump power': '1,500', 'Price per kWh': '0.12', 'Former hours a day': '12' });
  await pressControls('Save');

  expect(screen.getByText('About $1.80 a day')).toBeOnTheScreen();
  expect(
    screen.getByText(/15 kWh a day · \$54\.00 a month Saves \$10\.80 a month/),
  ).toBeOnTheScreen();
});

test('smart equipment is scheduled around the peak hours', async () => {
  await openPump({ equipment: 'smart', energy: { pumpWatts: 1500, pricePerKwh: 0.12 } });
  await pickDateTime(/^Start time/, 'time', '10:00');
  await pressControls(/^Avoid peak prices/);

  await pickDateTime(/^From:/, 'time', '15:00');
  await pickDateTime(/^Until:/, 'time', '18:00');
  await fillFields({ 'Peak price per kWh': '0.40' });
  await pressControls('Save');

  expect(
    screen.getByLabelText('Run the pump 10 h, 10:00 AM – 3:00 PM and 6:00 PM – 11:00 PM'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/\$1\.80 a day instead of \$3\.06/)).toBeOnTheScreen();
});

test('a pool closed for winter shows that instead of hours', async () => {
  await renderApp({ pools: [createPool({ pause: { reason: 'winter' } })] });

  await pressControls(/^Closed for winter/);

  expect(screen.getByRole('button', { name: 'Reopen pool' })).toBeOnTheScreen();
  expect(screen.queryByLabelText(PUMP_CARD)).toBeNull();
});
