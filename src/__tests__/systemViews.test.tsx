import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import { Appearance } from 'react-native';
import { createFakeServices } from '../../test/fakes/fakeServices';
import { renderApp } from '../../test/renderApp';
import { settingsStore, updateSettings } from '../store/settingsStore';

const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

it.each([
  ['light', 'light'],
  ['automatic', 'unspecified'],
])('applies only the stored theme %s to system views', async (theme, expectedScheme) => {
  await settingsStore.load();
  await updateSettings({ theme });
  setColorScheme.mockClear();

  await renderApp(createFakeServices());

  expect(setColorScheme.mock.calls).toEqual([[expectedScheme]]);
});

it('keeps the status bar legible on the recovery screen', async () => {
  await settingsStore.load();
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('database is locked'));

  await renderApp(createFakeServices());

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('light');
});
