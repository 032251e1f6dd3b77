import { ApiError, type ImportFileProblem, type ImportFileReason } from '@field-visit/domain';

export function buildFileError(problem: ImportFileProblem, message: string): ApiError {
  return new ApiError('invalid_import_file', message, problem);
}

export function buildFileLimitError(reason: ImportFileReason, limit: number, unit: string) {
  return new ApiError('limit_exceeded', `file must have at most ${limit} ${unit}`, {
    reason,
    limit,
  });
}

export function buildUnreadableError(cause: string): ApiError {
  return buildFileError({ reason: 'unreadable' }, `file must be CSV or XLSX: ${cause}`);
}
