import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '@/app-root';
import { createRuntime } from '@/data/runtime';
import { createBrowserServices } from './src/browser-services';
import { PreviewPage } from './src/preview-page';
import { createSharedControls } from './src/shared-controls';

const MIN_PANEL_WINDOW_WIDTH = 760;

const controls = createSharedControls();

// A wide window shows the panel, and this same page again in a frame of a phone's width.
if (window.innerWidth >= MIN_PANEL_WINDOW_WIDTH) {
  registerRootComponent(() => <PreviewPage controls={controls} />);
} else {
  const runtime = createRuntime(createBrowserServices(controls));
  registerRootComponent(() => <App runtime={runtime} />);
}
