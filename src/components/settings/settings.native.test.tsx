import '../../../test-support/phone-mocks';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import SettingsScreen from '@/app/(tabs)/settings';
import DeviceCheckScreen from '@/app/device-check';
import { startJob } from '@/jobs';

import { after, button } from '../../../test-support/screen';
import { importedRequest, runs } from '../../../test-support/scripted-device';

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

test('one row leads to the device check, which waits for running conversions', async () => {
  render(<SettingsScreen />);
  await after(() => fireEvent.press(screen.UNSAFE_getAllByProps({ children: 'Check this device' }).at(-1)));
  expect(router.push).toHaveBeenCalledWith('/device-check');

  render(<DeviceCheckScreen />);
  await after(() => startJob(importedRequest()));
  expect(button('Start check')).toBeDisabled();
  await after(() => runs[0].succeed());
  expect(button('Start check')).toBeEnabled();
});
