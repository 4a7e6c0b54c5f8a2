import { screen, userEvent } from '@testing-library/react-native';

/** A string is the whole accessible name. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Replaces the text of the field that has `label`. */
export async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(screen.getByLabelText(label), text);
}
