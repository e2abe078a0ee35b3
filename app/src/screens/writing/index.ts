import { WritingBackground } from '../../components/writing/WritingBackground';
import type { Feature } from '../../navigation/feature';
import { EntryListScreen } from './EntryListScreen';
import { CorrectEntryScreen, EditEntryScreen, EntryScreen } from './EntryScreens';
import { WritingScreen } from './WritingScreen';

export const writingFeature: Feature = {
  screens: {
    Writing: { component: WritingScreen, title: 'writing.title', path: 'writing' },
    WritingHistory: { component: EntryListScreen, title: 'writing.history', path: 'writing/history' },
    PartnerWriting: { component: EntryListScreen, title: 'writing.partners', path: 'writing/partners' },
    WritingEntry: { component: EntryScreen, title: 'writing.entry', path: 'writing/entries/:entryId' },
    WritingEditor: {
      component: EditEntryScreen,
      title: 'writing.edit',
      path: 'writing/entries/:entryId/edit',
    },
    WritingCorrection: {
      component: CorrectEntryScreen,
      title: 'writing.correct',
      path: 'writing/entries/:entryId/correct',
    },
  },
  Background: WritingBackground,
};
