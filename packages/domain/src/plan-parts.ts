import type { Plan } from './api';

/** `GET /plan?delta=true`: the plan without the parts that the caller's ETag already covers. */
export interface PlanDelta extends Plan {
  unchangedParts: string[];
}

type PlanList = keyof Plan;

const OTHER_DATES_PART = 'otherDates';

function createEmptyPlan(): Plan {
  return {
    visits: [],
    stores: [],
    templates: [],
    previousAnswers: [],
    attendances: [],
    permanenceSamples: [],
    responses: [],
    mediaItems: [],
    missedVisitReports: [],
  };
}

const PLAN_LISTS = Object.keys(createEmptyPlan()) as PlanList[];

/** The latest date with an attendance is the one being worked, so each of its visits is a part. */
function mapVisitsToPartNames({ visits, attendances }: Plan): Map<string, string> {
  const startedIds = new Set(attendances.map(({ visitId }) => visitId));
  const startedDates = visits
    .filter(({ id }) => startedIds.has(id))
    .map(({ planDate }) => planDate);
  const workedDate = startedDates.sort().at(-1);
  return new Map(visits.map(({ id, planDate }) => [id, planDate === workedDate ? id : planDate]));
}

/**
 * Splits `plan` into its stores, its templates and one part per plan date, by part name.
 * The server and the phone must split alike, so a name never depends on the order of the records.
 */
export function splitPlan(plan: Plan): Map<string, Plan> {
  const namesByVisitId = mapVisitsToPartNames(plan);
  const parts = new Map<string, Plan>();

  function getPartName(list: PlanList, record: Plan[PlanList][number]): string {
    if (list === 'stores' || list === 'templates') return list;
    return namesByVisitId.get('visitId' in record ? record.visitId : record.id) ?? OTHER_DATES_PART;
  }

  for (const list of PLAN_LISTS) {
    for (const record of plan[list]) {
      const name = getPartName(list, record);
      const part = parts.get(name) ?? createEmptyPlan();
      (part[list] as unknown[]).push(record);
      parts.set(name, part);
    }
  }
  return parts;
}

export function joinPlanParts(parts: Plan[]): Plan {
  const lists = PLAN_LISTS.map((list) => [list, parts.flatMap<unknown>((part) => part[list])]);
  return Object.fromEntries(lists) as Plan;
}

/** `previousPlan` is the plan whose ETag the request carried. */
export function applyPlanDelta(previousPlan: Plan | undefined, delta: PlanDelta): Plan {
  const previousParts = splitPlan(previousPlan ?? createEmptyPlan());
  const unchangedParts = delta.unchangedParts.flatMap((name) => previousParts.get(name) ?? []);
  return joinPlanParts([...unchangedParts, delta]);
}
