import { v5 as createNameBasedUuid } from 'uuid';
import type { SurveyResponse } from './entities';

// Changing this namespace would give stored responses a second id.
const RESPONSE_ID_NAMESPACE = '6f1d0a52-3b0e-4c57-9d55-0c6f7a41e2b9';
const UUID_VERSION_INDEX = 14;

/** Deterministic, so that two phones working one visit write to the same response. */
export function deriveResponseId(visitId: string, templateId: string): string {
  return createNameBasedUuid(`${visitId}/${templateId}`, RESPONSE_ID_NAMESPACE);
}

/** Derived ids are version 5 UUIDs. Other clients may use random ones. */
export function isDerivedResponseId(id: string): boolean {
  return id[UUID_VERSION_INDEX] === '5';
}

type Submission = Pick<SurveyResponse, 'revision' | 'submittedAt'>;

export function isNewerSubmission(candidate: Submission, current: Submission): boolean {
  if (candidate.revision !== current.revision) return candidate.revision > current.revision;
  return Date.parse(candidate.submittedAt) > Date.parse(current.submittedAt);
}
