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

export const radio = (name) => screen.getAllByLabelText(name).find(({ props }) => props.role === 'radio');
export const choose = (name) => after(() => fireEvent.press(radio(name)));

const field = (name) => screen.getAllByLabelText(name).find((each) => each.type === 'TextInput');
export const type = (name, text) => after(() => fireEvent.changeText(field(name), text));
