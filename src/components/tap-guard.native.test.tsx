import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';
import { DOUBLE_TAP_MS, TapGuard } from './TapGuard';

jest.mock('@/platform/haptics');
jest.useFakeTimers();

let pressed;

function tap(name, pageX, pageY) {
  fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: { pageX, pageY }, currentTarget: name });
}

beforeEach(() => {
  pressed = [];
  render(
    <TapGuard>
      {['Next', 'Convert', 'Rotate'].map((name) => (
        <Button key={name} label={name} repeatable={name === 'Rotate'} onPress={() => pressed.push(name)} />
      ))}
    </TapGuard>,
  );
});

test('a second tap on the same control, or on what took its place, does nothing', () => {
  tap('Next', 100, 700);
  tap('Next', 300, 700);
  tap('Convert', 108, 695);
  expect(pressed).toEqual(['Next']);
});

test('a tap elsewhere, a later tap and a key press go through', () => {
  tap('Next', 100, 700);
  tap('Convert', 100, 300);
  act(() => jest.advanceTimersByTime(DOUBLE_TAP_MS));
  tap('Convert', 100, 300);
  tap('Convert');
  expect(pressed).toEqual(['Next', 'Convert', 'Convert', 'Convert']);
});

test('a repeatable control takes quick repeats', () => {
  tap('Rotate', 100, 300);
  tap('Rotate', 100, 300);
  expect(pressed).toEqual(['Rotate', 'Rotate']);
});
