import { act, fireEvent, screen } from '@testing-library/react-native';

import { fakeSocket } from './fakeSocket';

export function advanceTimers(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function pressElement(element) {
  await act(async () => fireEvent.press(element));
  await advanceTimers(0);
}

export async function pressControl(name, role = 'button') {
  await pressElement(await screen.findByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl(name, 'button');
}

export async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}

export async function pressText(text) {
  await pressElement(await screen.findByText(text));
}

export function listSentFrames(type) {
  return fakeSocket.sentFrames.filter((frame) => frame.type === type).map(({ data }) => data);
}
