import { useEffect, useEffectEvent, useRef } from 'react';
import type { WebViewProps } from '@/services/web-view';

const FRAME_STYLE = { flex: 1, border: 0 };

/** A frame cannot report load errors, crashes or navigation, and has no injected bridge object. */
export function BrowserWebView({ url, label, onMessage, onLoad }: WebViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const handleMessage = useEffectEvent(({ data, origin, source }: MessageEvent<unknown>) => {
    const isFromPage = source === frameRef.current?.contentWindow;
    if (isFromPage && typeof data === 'string') onMessage({ data, sourceUrl: origin });
  });
  useEffect(() => {
    const receiveMessage = (event: MessageEvent<unknown>) => handleMessage(event);
    window.addEventListener('message', receiveMessage);
    return () => window.removeEventListener('message', receiveMessage);
  }, []);
  return (
    <iframe
      ref={frameRef}
      title={label}
      src={url}
      allow="camera; microphone"
      sandbox="allow-scripts allow-same-origin allow-forms"
      onLoad={onLoad}
      style={FRAME_STYLE}
    />
  );
}
