// A browser resizes the page for its keyboard, and scrolls the focused field into view.
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from 'react-native';
