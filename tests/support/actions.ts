import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the last button named `name`, which is the dialog's when one covers a namesake. */
export async function pressButton(name: string | RegExp) {
  const button = (await screen.findAllByRole('button', { name })).at(-1);
  // The handler's promise is not awaited, because it can depend on a later press.
  if (button) await act(async () => void fireEvent.press(button));
}

/** Replaces the text of the input labelled `label`. */
export async function enterText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Enters each text in the input that its key labels. */
export async function fillForm(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) await enterText(label, text);
}

/** Selects the chip or segment named `name`. */
export async function pressRadio(name: string | RegExp) {
  const radio = await screen.findByRole('radio', { name });
  await act(async () => fireEvent.press(radio));
}

/** Turns the switch labelled `label` on or off. */
export async function setSwitch(label: string, value: boolean) {
  const control = await screen.findByLabelText(label);
  await act(async () => fireEvent(control, 'valueChange', value));
}
