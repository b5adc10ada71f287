import { fireEvent, screen, within } from 'expo-router/testing-library';

import { passTime } from './render-app';

export async function tap(role: string, name: string | RegExp) {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  await passTime(50);
  await passTime(50);
}

export async function type(text: string) {
  fireEvent.changeText(screen.getByLabelText('Your question'), text);
  await passTime(10);
}

export async function ask(text: string) {
  await type(text);
  await tap('button', 'Send');
}

export const newestAnswer = () => within(screen.getAllByTestId('exchange').at(-1)!);

/** The large price of each card, in the order shown. */
export const pricesIn = (part: Pick<typeof screen, 'queryAllByTestId'> = screen) =>
  part.queryAllByTestId('price').map((price) => price.props.children);
