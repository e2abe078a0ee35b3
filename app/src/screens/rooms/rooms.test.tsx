import { render, screen, fireEvent } from '@testing-library/react-native';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { openSettings } from 'expo-linking';
import { CallBar } from '../../components/rooms/CallBar';
import { readMicrophoneAccess } from '../../services/microphone';
import { RoomsScreen } from './RoomsScreen';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

test('without the WebRTC module, the rooms tab says so', async () => {
  render(<RoomsScreen />);
  expect(await screen.findByText(/This build has no voice support/)).toBeTruthy();
});

test('a denied microphone leads to the settings', async () => {
  const me = { userId: 'me', role: 'listener', invited: true };
  render(<CallBar call={{ phase: 'live', me, microphoneProblem: 'denied' }} controls={{}} />);
  fireEvent.press(await screen.findByText('Open settings'));
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test.each([
  ['granted', { granted: true }],
  ['undetermined', { granted: false, canAskAgain: true }],
  ['denied', { granted: false, canAskAgain: false }],
])('the permission reads as %s without a prompt', async (access, answer) => {
  getRecordingPermissionsAsync.mockResolvedValue(answer);
  expect(await readMicrophoneAccess()).toBe(access);
  expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
});
