import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { createAudioPlayer } from 'expo-audio';
import { getItemAsync } from 'expo-secure-store';

import '../../index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
configure({ asyncUtilTimeout: 30_000 });

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

test('the production entry goes through onboarding, translate, save and review', async () => {
  const [[App]] = registerRootComponent.mock.calls;
  render(<App />);

  await press('Continue');
  await press('Continue');
  await press('Not now');
  await type('E-mail', `${process.env.EXPO_OS}@example.com`);
  await type('Password', 'tres tristes tigres');
  await press('Create account');

  await press('Translate', 'tab');
  expect(await getItemAsync('token')).toEqual(expect.any(String));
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
});
