// The outcome that each caller must get: 'ok', or an error code. The resource is the owner's.

const REFUSED_SESSIONS = {
  anonymous: 'unauthorized',
  disabledOwner: 'account_disabled',
  disabledSupervisor: 'account_disabled',
};

export function buildOutcomes(owner, otherPromoter, supervisor, otherSupervisor) {
  return { ...REFUSED_SESSIONS, owner, otherPromoter, supervisor, otherSupervisor };
}

export const ANY_USER = buildOutcomes('ok', 'ok', 'ok', 'ok');
export const ANYONE = {
  ...ANY_USER,
  anonymous: 'ok',
  disabledOwner: 'ok',
  disabledSupervisor: 'ok',
};
export const ANY_SUPERVISOR = buildOutcomes('forbidden', 'forbidden', 'ok', 'ok');
export const TEAM_SUPERVISOR = buildOutcomes('forbidden', 'forbidden', 'ok', 'forbidden');
export const OWNER = buildOutcomes('ok', 'forbidden', 'forbidden', 'forbidden');
export const OWNER_AND_SUPERVISOR = buildOutcomes('ok', 'not_found', 'ok', 'not_found');
