import { View } from 'react-native';

/** Loads nothing. Tests act as the page by firing the events of `WebViewProps` on its element. */
export function FakeWebView(props) {
  return <View testID="web-view" {...props} />;
}
