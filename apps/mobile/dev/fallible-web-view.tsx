import { useEffect, type ComponentType } from 'react';
import { useStore } from 'zustand';
import type { WebViewProps } from '@/services/web-view';
import type { DeviceControls } from './device-controls';

/** `WebView`, except that it calls `onCrash` while `isWebPageCrashing` is set. */
export function createFallibleWebView(
  controls: DeviceControls,
  WebView: ComponentType<WebViewProps>,
) {
  return function FallibleWebView(props: WebViewProps) {
    const { onCrash } = props;
    const isCrashing = useStore(controls, (conditions) => conditions.isWebPageCrashing);
    useEffect(() => {
      if (isCrashing) onCrash();
    }, [isCrashing, onCrash]);
    return <WebView {...props} />;
  };
}
