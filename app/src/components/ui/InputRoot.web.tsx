// A browser follows gestures and the keyboard itself, so the start need not load the libraries for them.
export { View as InputRoot } from 'react-native';
