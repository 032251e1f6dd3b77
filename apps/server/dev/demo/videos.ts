import { readFile } from 'node:fs/promises';
import type { UserClient } from '../api-client';
import { deriveDemoId } from './ids';
import type { DemoVisit } from './visits';

const VIDEO_URL = new URL('../../../../demo-assets/shelf-pan.mp4', import.meta.url);
const VIDEO_DURATION_S = 6;

export async function seedVideo(promoter: UserClient, visit: DemoVisit, capturedAt: string) {
  const id = deriveDemoId(`${visit.id}/video`);
  const fields = { id, kind: 'video', capturedAt, durationS: VIDEO_DURATION_S } as const;
  const response = await promoter.uploadMedia(visit.id, fields, await readFile(VIDEO_URL));
  if (!response.ok) throw new Error(`A demo video was rejected: ${await response.text()}`);
}
