import { Picker } from '@react-native-picker/picker';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { createAudioPlayer } from 'expo-audio';
import { scheduleNotificationAsync } from 'expo-notifications';
import { getItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';

import '../../index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function pickOnWheel(label, value) {
  await press(new RegExp(`^${label}`));
  fireEvent(await waitFor(() => screen.UNSAFE_getByType(Picker)), 'valueChange', value);
  await press('Done');
}

async function pickFromList(label, value) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', value);
}

const pick = Platform.select({ ios: pickOnWheel, android: pickFromList });

test('the production entry goes through onboarding, translate, save, review and every tab', async () => {
  const [[App]] = registerRootComponent.mock.calls;
  render(<App />);

  await press('Continue');
  await press('Continue');
  await press('Allow notifications');
  await type('E-mail', `${Platform.OS}@example.com`);
  await type('Password', 'tres tristes tigres');
  await press('Create account');

  await press('Translate', 'tab');
  expect(await getItemAsync('token')).toEqual(expect.any(String));
  await waitFor(() => expect(scheduleNotificationAsync).toHaveBeenCalled());
  await type('Text to translate', 'hello');
  await press('Save as card');
  await press('Create deck and save');
  expect(await screen.findByText('In Spanish, next review today')).toBeOnTheScreen();

  await press('Decks', 'tab');
  await press('Review all');
  await press('Show answer');
  await waitFor(() => expect(createAudioPlayer.mock.calls[0][0].uri).toMatch(/speech\/\w+\.wav$/));
  await press(/Good/);
  expect(await screen.findByText('Done for today')).toBeOnTheScreen();
  await press('Done');

  await press('Leagues', 'tab');
  await press('Profile', 'tab');
  expect(await screen.findByLabelText('Streak reminder')).toHaveProp('accessibilityLabel');
  await press('Get Pro');
  expect(await screen.findByText(/^Purchases are unavailable/)).toBeOnTheScreen();
  expect(screen.queryByText('Subscribe')).toBeNull();
  await press('Close');

  await pick('I speak', 'es');
  expect(await screen.findByRole('tab', { name: 'Perfil' })).toBeOnTheScreen();
  expect(await screen.findByText('Todo sincronizado')).toBeOnTheScreen();
});
