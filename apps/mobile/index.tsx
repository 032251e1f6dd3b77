import { registerRootComponent } from 'expo';
import { createHttpAuthClient } from '@/api/http-auth-client';
import { createWebSocketChannel } from '@/api/websocket-channel';
import { App } from '@/app-root';
import { flushInBackground } from '@/data/background-flush';
import { createRuntime } from '@/data/runtime';
import { registerBackgroundTask } from '@/device/background-task';
import { createDeviceServices } from '@/device/device-services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');

const endpoint = { apiUrl, fetch };
const runtime = createRuntime({
  ...endpoint,
  ...createDeviceServices(apiUrl),
  authClient: createHttpAuthClient(endpoint),
  notificationChannel: createWebSocketChannel(apiUrl, (url) => new WebSocket(url)),
});

// The app works without the task: the outbox is also sent whenever the app is open.
registerBackgroundTask(() => flushInBackground(runtime)).catch(console.warn);

registerRootComponent(() => <App runtime={runtime} />);
