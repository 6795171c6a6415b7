import '../../../test-support/phone-mocks';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen } from '@testing-library/react-native';

import SettingsScreen from '@/app/(tabs)/settings';

import { after } from '../../../test-support/screen';

// jest-expo's fake of this module lacks Android's palette.
jest.mock('../../../node_modules/@expo/ui/src/jetpack-compose/ExpoUIModule', () => ({
  ExpoUIModule: { getMaterialColors: () => ({}) },
}));

test("the platform's form renders, and its switch stores the setting", async () => {
  render(<SettingsScreen />);
  await after();
  await after(() =>
    fireEvent(screen.UNSAFE_getAllByProps({ label: 'Keep history across launches' })[0], 'valueChange', true),
  );
  expect(JSON.parse(await AsyncStorage.getItem('settings'))).toMatchObject({
    version: 1,
    settings: { keepHistory: true },
  });
});
