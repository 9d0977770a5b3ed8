import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createSeededServices, readStoredData } from './store';
import { App } from '../../src/App';

// Longer than any animation and than the cooldown after a tap.
const SETTLE_MS = 500;

export function advanceTimers(durationMs = SETTLE_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs something that happens outside the app, such as time passing, and lets the app react. */
export async function runEvent(emitEvent) {
  await act(async () => emitEvent());
  await advanceTimers();
}

export async function launchApp(services) {
  render(<App services={services} />);
  // Fonts and data load first; then the navigator mounts and runs its effects.
  await advanceTimers();
  await advanceTimers();
  return { ...services, services, readData: () => readStoredData(services.storage) };
}

/** Renders the whole app on the real store. `data` is completed by createData, or null for none. */
export async function renderApp(data = {}, overrides) {
  return launchApp(await createSeededServices(data, overrides));
}

/** Returns the topmost control with the label `name`. */
export function getControl(name) {
  const controls = screen
    .getAllByLabelText(name)
    .filter(({ props }) => ['button', 'radio', 'switch'].includes(props.role));
  if (controls.length === 0) throw new Error(`No button, radio or switch has label=${name}`);
  return controls.at(-1);
}

export async function pressControls(...names) {
  for (const name of names) await runEvent(() => fireEvent.press(getControl(name)));
}

export async function doublePressControl(name) {
  const control = getControl(name);
  await runEvent(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

export function pressToastUndo() {
  return runEvent(() => fireEvent.press(screen.getByRole('button', { name: 'Undo' })));
}

export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await runEvent(() => fireEvent.changeText(screen.getByLabelText(label), text));
  }
}

/** @param {'date' | 'time'} mode */
export async function pickDateTime(name, mode, text) {
  await pressControls(name);
  await fillFields({ [`Picked ${mode}`]: text });
  await pressControls(`Set ${mode}`);
}

export function swipeTask(task, translationX) {
  return runEvent(() =>
    fireGestureHandler(getByGestureTestId(`swipe-${task.id}`), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: translationX / 2 },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX },
    ]),
  );
}

export const PLAN_CARD = /\. Tested /;
export const PUMP_CARD = /^Run the pump/;
export const POOL_SWITCHER = /switch or edit pool$/;
