import { File, Paths } from 'expo-file-system';
import { forgetSavedFiles } from './files';

test('exports, picked files and recordings are forgotten, and the rest of the cache is not', () => {
  const files = ['saved', 'DocumentPicker', 'Audio', 'ExpoAudio', 'fonts'].map(
    (folder) => new File(Paths.cache, folder, 'left-behind'),
  );
  for (const file of files) file.create({ intermediates: true });
  forgetSavedFiles();
  expect(files.map((file) => file.exists)).toEqual([false, false, false, false, true]);
});
