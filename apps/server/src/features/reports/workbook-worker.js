// JavaScript, because a worker thread does not inherit the TypeScript loader.
// Each message appends rows to one of the sheets in `workerData`; null asks for the file.
import { parentPort, workerData as sheets } from 'node:worker_threads';
import writeXlsxFile from 'write-excel-file/node';

parentPort.on('message', async (batch) => {
  if (batch === null) parentPort.postMessage(await writeXlsxFile(sheets).toBuffer());
  else for (const row of batch.rows) sheets[batch.sheetIndex].data.push(row);
});
