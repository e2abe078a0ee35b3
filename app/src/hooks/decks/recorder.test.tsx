import { act, renderHook } from '@testing-library/react-native';
import { getRecordingPermissionsAsync, setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import { discardRecording } from '../../services/recording';
import { useRecorder } from './recorder';

jest.mock('expo-audio', () => ({
  RecordingPresets: { HIGH_QUALITY: {} },
  useAudioRecorder: jest.fn(),
  setAudioModeAsync: jest.fn(async () => undefined),
  getRecordingPermissionsAsync: jest.fn(),
}));
jest.mock('../../services/recording', () => ({ discardRecording: jest.fn() }));

test('each recording is deleted when it is replaced or left unfinished, and the microphone is let go', async () => {
  let files = 0;
  const native = {
    prepareToRecordAsync: async () => (native.uri = `file-${++files}`),
    record: () => (native.isRecording = true),
    stop: async () => (native.isRecording = false),
  };
  useAudioRecorder.mockReturnValue(native);
  getRecordingPermissionsAsync.mockResolvedValue({ granted: true });
  const { result, unmount } = renderHook(useRecorder);
  await act(async () => result.current.start());
  await act(async () => result.current.stop());
  expect(result.current).toMatchObject({ phase: 'idle', uri: 'file-1' });
  expect(discardRecording).not.toHaveBeenCalled();

  await act(async () => result.current.start());
  await act(async () => unmount());
  expect(discardRecording.mock.calls).toEqual([['file-1'], ['file-2']]);
  expect(native.isRecording).toBe(false);
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(expect.objectContaining({ allowsRecording: false }));
});
