import {
  type CalendarDate,
  type DateRange,
  type ReportFilter,
  type LanguageCode,
  type ReportQuery,
} from '@field-visit/domain';
import { sql } from 'kysely';
import {
  requireSupervisor,
  requireTeamMember,
  selectTeamMemberIds,
} from '../../authorization/access-rules';
import type { Actor } from '../../authorization/authentication';
import type { Database } from '../../database/connection';
import { anyOf } from '../../database/expressions';
import type { Dependencies } from '../../dependencies';
import type { VisitQuery } from '../visits/visit-query';
import { en, type ReportTexts } from './texts/en';
import { es } from './texts/es';
import { pt } from './texts/pt';

const TEXTS: Record<LanguageCode, ReportTexts> = { en, es, pt };

/** The visits that the caller may read and has asked for, on any date. */
export interface ReportScope {
  database: Database;
  promoterIds: string[];
  chain: string | undefined;
}

export interface Report extends ReportScope, DateRange {
  promoterName: string | undefined;
  texts: ReportTexts;
  timeZone: string;
}

export async function requireReportScope(
  database: Database,
  actor: Actor,
  { promoterId, chain }: ReportFilter,
): Promise<ReportScope> {
  requireSupervisor(actor);
  if (promoterId) {
    await requireTeamMember(database, actor, promoterId);
    return { database, promoterIds: [promoterId], chain };
  }
  const members = await selectTeamMemberIds(database, actor).execute();
  return { database, promoterIds: members.map(({ id }) => id), chain };
}

export async function requireReport(
  { database, config }: Dependencies,
  actor: Actor,
  { startDate, endDate, language = 'en', ...filter }: ReportQuery,
): Promise<Report> {
  const scope = await requireReportScope(database, actor, filter);
  const promoter = await database
    .selectFrom('users')
    .select('fullName')
    .where('id', '=', filter.promoterId ?? null)
    .executeTakeFirst();
  return {
    ...scope,
    startDate,
    endDate,
    promoterName: promoter?.fullName,
    texts: TEXTS[language],
    timeZone: config.timeZone,
  };
}

export function selectVisits(
  { database, promoterIds, chain }: ReportScope,
  { startDate, endDate }: DateRange,
): VisitQuery {
  const query = database
    .selectFrom('visits')
    .where('visits.promoterId', '=', anyOf(promoterIds))
    .where('visits.planDate', '>=', startDate)
    .where('visits.planDate', '<=', endDate);
  if (!chain) return query;
  const storeIds = database.selectFrom('stores').select('stores.id').where('chain', '=', chain);
  return query.where('visits.storeId', 'in', storeIds);
}

/** What identifies a visit in every table. */
export interface VisitIdentity {
  visitId: string;
  planDate: CalendarDate;
  promoterName: string;
  storeName: string;
  storeCode: string | null;
  chain: string | null;
}

export function selectVisitIdentities(visitQuery: VisitQuery) {
  return visitQuery
    .innerJoin('users', 'users.id', 'visits.promoterId')
    .innerJoin('stores', 'stores.id', 'visits.storeId')
    .select(['visits.id as visitId', 'visits.planDate', 'users.fullName as promoterName'])
    .select(['stores.name as storeName', 'stores.code as storeCode', 'stores.chain'])
    .orderBy('users.fullName')
    .orderBy('visits.plannedTime')
    .orderBy('visits.id');
}

/** The UTC offset of the phone when the enclosing query's visit started. */
const VISIT_UTC_OFFSET = sql`(
  SELECT utc_offset_minutes FROM attendances WHERE visit_id = visits.id ORDER BY at LIMIT 1
)`;

/** `YYYY-MM-DD HH:mm` on the promoter's clock, or in `timeZone` if the phone sent no offset. */
export function toLocalTime(column: string, timeZone: string, offsetMinutes = VISIT_UTC_OFFSET) {
  return sql<string>`to_char(
    coalesce(
      (${sql.ref(column)} AT TIME ZONE 'UTC') + make_interval(mins => ${offsetMinutes}),
      ${sql.ref(column)} AT TIME ZONE ${timeZone}
    ),
    'YYYY-MM-DD HH24:MI'
  )`;
}

export function formatPeriod({ startDate, endDate, texts }: Report): string {
  return new Intl.DateTimeFormat(texts.locale, { dateStyle: 'long', timeZone: 'UTC' }).formatRange(
    new Date(startDate),
    new Date(endDate),
  );
}
