import { fireEvent, render, screen } from '@testing-library/react-native';
import { Root } from './Root';

jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null }));
jest.mock('expo-linking', () => ({ createURL: () => 'social-language-exchange://' }));
jest.mock('expo-audio', () => ({ setAudioModeAsync: async () => undefined }));

test('the app starts at sign-in without the APIs that Hermes lacks, and checks the address', async () => {
  expect(Intl).not.toHaveProperty('Segmenter');
  render(<Root />);
  fireEvent.changeText(
    await screen.findByLabelText('E-mail address', {}, { timeout: 20_000 }),
    'not an address',
  );
  fireEvent.press(screen.getByText('Send code'));
  expect(await screen.findByText(/Enter an e-mail address/, {}, { timeout: 20_000 })).toBeTruthy();
});
