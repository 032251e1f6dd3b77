import type { WebMessage } from '@field-visit/domain';

/** The view fills its parent, lets the page use the camera, and stays on the origin of `url`. */
export interface WebViewProps {
  url: string;
  label: string;
  /** Called for messages from every frame, whatever its origin. */
  onMessage: (message: WebMessage) => void;
  /** May also be called, before or after `onError`, for a page that failed. */
  onLoad: () => void;
  onError: () => void;
  /** The page's process has ended. The view must be mounted again. */
  onCrash: () => void;
  /** The page tried to open a new window, or to navigate to another origin. */
  onNavigationBlocked: () => void;
}
