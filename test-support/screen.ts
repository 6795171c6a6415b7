import { act, fireEvent, screen } from '@testing-library/react-native';

import { settle } from './scripted-device';

/** Runs a step and lets the screen catch up with it. */
export const after = (step = () => {}) =>
  act(async () => {
    await step();
    await settle();
  });

export const button = (name) => screen.getByRole('button', { name });
export const press = (name) => after(() => fireEvent.press(button(name)));
