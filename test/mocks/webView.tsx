import { useImperativeHandle } from 'react';
import { View } from 'react-native';

/** The commands that the app has sent to any WebView. */
export const webViewCommands = { goBack: jest.fn(), injectJavaScript: jest.fn() };

/** Loads nothing. A test finds it by its test id, reads its props and fires its events. */
export function WebView({ ref, ...props }) {
  useImperativeHandle(ref, () => webViewCommands);
  return <View testID="web-view" {...props} />;
}
