import type { Feature } from '../../navigation/feature';
import { CorrectionEditorScreen } from './CorrectionEditorScreen';
import { MyCorrectionsScreen } from './MyCorrectionsScreen';

export const correctionsFeature: Feature = {
  screens: {
    CorrectionEditor: {
      component: CorrectionEditorScreen,
      title: 'corrections.title',
      path: 'chats/:conversationId/correct/:messageId',
    },
    MyCorrections: { component: MyCorrectionsScreen, title: 'corrections.mine.title', path: 'corrections' },
  },
};
