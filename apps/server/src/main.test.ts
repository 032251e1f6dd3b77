import { utimes } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { createUserClient } from '../dev/api-client';
import { createPlannedVisit } from '../test/factories';
import { startDatabaseProxy } from '../test/faults/database-proxy';
import { listLostIds, startLoad } from '../test/faults/load';
import { startServerProcess } from '../test/faults/server-process';
import { buildMediaFields, buildMp4 } from '../test/media';
import { setUpTestServer } from '../test/set-up-test-server';
import { listTemporaryFiles, startUpload, waitUntilTemporaryFileCount } from '../test/uploads';
import { ABANDONED_FILE_AGE_MS } from './features/media/temporary-file-sweep';

// `api` stays healthy. It shares its database and media directory with each failing process.
const api = setUpTestServer();

async function startVideoUpload(server) {
  const context = await createPlannedVisit(api);
  const fields = buildMediaFields({ kind: 'video' });
  const fileCount = (await listTemporaryFiles(api)).length;
  const upload = startUpload(server, context, fields, buildMp4());
  await waitUntilTemporaryFileCount(api, fileCount + 1);
  return { ...context, ...upload, fields };
}

async function ageTemporaryFiles() {
  const modifiedAt = new Date(Date.now() - ABANDONED_FILE_AGE_MS - 1000);
  for (const fileName of await listTemporaryFiles(api)) {
    await utimes(
      path.join(api.config.mediaDirectory, 'temporary', fileName),
      modifiedAt,
      modifiedAt,
    );
  }
}

describe('SIGTERM', () => {
  it('answers the request in flight and exits with 0, also when it is repeated', async () => {
    const server = await startServerProcess(api);
    const upload = await startVideoUpload(server);

    void server.sendSignal('SIGTERM');
    await server.waitForLog(/Draining requests/);
    void server.sendSignal('SIGTERM');
    await upload.finishUpload();

    expect([await upload.status, await server.exitCode]).toEqual([200, 0]);
  });
});

describe('a database outage under load', () => {
  it('answers 503, recovers by itself and loses nothing acknowledged', async () => {
    const context = await createPlannedVisit(api);
    const proxy = await startDatabaseProxy(api.config.databaseUrl);
    const load = startLoad(await startServerProcess(api, { databaseUrl: proxy.url }), context);
    await load.waitForStatus(200);

    for (let outageCount = 0; outageCount < 3; outageCount += 1) {
      proxy.disconnect();
      await load.waitForStatus(503);
      proxy.reconnect();
      await load.waitForStatus(200);
    }

    const results = await load.stopLoad();
    expect(new Set(results.map(({ status }) => status))).toEqual(new Set([200, 503]));
    expect(await listLostIds(context, results)).toEqual([]);
    expect(await listTemporaryFiles(api)).toEqual([]);
  });
});

describe('a media write that runs out of space', () => {
  it('answers 503, leaves nothing behind and does not affect the next upload', async () => {
    const { promoter, visit } = await createPlannedVisit(api);
    const server = await startServerProcess(api, { fileSizeLimit: 4096 });
    const { uploadMedia } = createUserClient(server, promoter.session);
    const fields = buildMediaFields({ kind: 'video' });

    const response = await uploadMedia(visit.id, fields, buildMp4(8_000_000));

    expect([response.status, await listTemporaryFiles(api)]).toEqual([503, []]);
    expect((await uploadMedia(visit.id, fields, buildMp4())).status).toBe(200);
  });
});

describe('SIGKILL', () => {
  it('loses nothing acknowledged during batches and uploads', async () => {
    const context = await createPlannedVisit(api);
    const server = await startServerProcess(api);
    const load = startLoad(server, context);
    await load.waitForStatus(200);
    await load.waitForStatus(200);

    await server.sendSignal('SIGKILL');

    expect(await listLostIds(context, await load.stopLoad())).toEqual([]);
  });

  it('leaves an interrupted upload unserved, and accepts it again', async () => {
    const server = await startServerProcess(api);
    const { promoter, visit, fields } = await startVideoUpload(server);

    await server.sendSignal('SIGKILL');

    expect((await promoter.request(`/media/${fields.id}`)).status).toBe(404);
    expect((await promoter.uploadMedia(visit.id, fields, buildMp4())).status).toBe(200);
  });

  it("has its temporary file swept by the next process, which spares another's upload", async () => {
    const server = await startServerProcess(api);
    await startVideoUpload(server);
    await server.sendSignal('SIGKILL');
    await ageTemporaryFiles();
    const liveUpload = await startVideoUpload(api);

    await startServerProcess(api);

    await liveUpload.finishUpload();
    expect([await liveUpload.status, await listTemporaryFiles(api)]).toEqual([200, []]);
  });
});
