// The entry point of the process that `readTableInSubprocess` starts.
import { ApiError, type ErrorBody } from '@field-visit/domain';
import { readSourceTable, type ImportFile, type SourceTable } from './source-table';

export type SubprocessReply = { table: SourceTable } | { error: ErrorBody };

async function buildReply(file: ImportFile): Promise<SubprocessReply> {
  try {
    return { table: await readSourceTable(file) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { error: error.toBody() };
  }
}

// The parent disconnects once it has the reply, which ends this process.
process.on('message', (file: ImportFile) => {
  void buildReply(file).then((reply) => process.send?.(reply));
});
