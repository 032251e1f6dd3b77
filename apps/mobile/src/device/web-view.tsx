import { isSameOrigin } from '@field-visit/domain';
import { WebView } from 'react-native-webview';
import type { ShouldStartLoadRequest } from 'react-native-webview/lib/WebViewTypes';
import type { WebViewProps } from '@/services/web-view';

// The library matches this list by prefix, and hands any other URL to another app.
// `shouldStartLoad` makes the decision instead.
const ANY_ORIGIN = ['*'];

export function NativeWebView({
  url,
  label,
  onMessage,
  onLoad,
  onError,
  onCrash,
  onNavigationBlocked,
}: WebViewProps) {
  function shouldStartLoad(request: ShouldStartLoadRequest): boolean {
    // Android omits `isTopFrame`, whatever its type says, and does not ask about HTTP(S) frames.
    if (request.isTopFrame === false) return /^(https?|about|blob|data):/.test(request.url);
    const isAllowed = isSameOrigin(request.url, url);
    if (!isAllowed) onNavigationBlocked();
    return isAllowed;
  }

  return (
    <WebView
      source={{ uri: url }}
      accessibilityLabel={label}
      // Cookies would otherwise outlive a sign-out on a shared phone.
      incognito
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      mediaCapturePermissionGrantType="grantIfSameHostElseDeny"
      originWhitelist={ANY_ORIGIN}
      onShouldStartLoadWithRequest={shouldStartLoad}
      onOpenWindow={onNavigationBlocked}
      onMessage={({ nativeEvent }) =>
        onMessage({ data: nativeEvent.data, sourceUrl: nativeEvent.url })
      }
      onLoad={onLoad}
      onError={onError}
      onHttpError={onError}
      onRenderProcessGone={onCrash}
      onContentProcessDidTerminate={onCrash}
    />
  );
}
