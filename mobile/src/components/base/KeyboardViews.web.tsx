// Browsers scroll the focused input above the keyboard themselves.
export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as FormScrollView, View as KeyboardResizingView } from 'react-native';
