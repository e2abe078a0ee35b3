import type { Feature } from '../../navigation/feature';
import { CorrectionEditorScreen } from './CorrectionEditorScreen';

export const correctionsFeature: Feature = {
  screens: {
    CorrectionEditor: {
      component: CorrectionEditorScreen,
      title: 'corrections.title',
      path: 'chats/:conversationId/correct/:messageId',
    },
  },
};
