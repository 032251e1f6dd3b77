import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { groupBy, type CalendarDate, type ImportRow, type Store } from '@field-visit/domain';
import type { Actor } from '../../authorization/authentication';
import type { Database } from '../../database/connection';
import {
  getAmbiguousMatchKeys,
  getMatchKey,
  importRecurringAssignments,
  previewRecurringAssignments,
  type ImportedAssignment,
} from '../recurring-assignments/import';
import { listActiveStores } from '../stores/queries';
import { RowError } from './cells';
import type { SourceRow } from './file/source-table';
import {
  collectProblemRows,
  compareValues,
  forEachBatch,
  forEachItem,
  type ImportPlanner,
} from './import-plan';
import { createRecordIndex } from './record-index';
import { createRouteReader, type RouteFields } from './route-cells';
import { getStoreIdentity, mergeStore, readStore, type StoreFields } from './store-fields';

interface StoreImportContext {
  supervisor: Pick<Actor, 'id' | 'role'>;
  today: CalendarDate;
}

interface PlannedStore {
  id: string;
  values: StoreFields;
  row: ImportRow;
  routes: RouteFields[];
}

interface StoreMatch {
  stored?: Store;
  /** Set by the first row that describes this store. */
  planned?: PlannedStore;
}

/** A store may be listed again for another promoter, or for other weekdays of the same route. */
function isAdditionalRoute(route: RouteFields, earlierRoutes: RouteFields[]): boolean {
  return earlierRoutes
    .filter(({ promoterId }) => promoterId === route.promoterId)
    .every(
      (earlier) =>
        !earlier.weekdays.some((weekday) => route.weekdays.includes(weekday)) &&
        isDeepStrictEqual({ ...earlier, weekdays: [] }, { ...route, weekdays: [] }),
    );
}

async function matchStores(
  storedStores: Store[],
  sourceRows: SourceRow[],
  readRoute: Awaited<ReturnType<typeof createRouteReader>>,
  ambiguousRouteKeys: Set<string>,
) {
  const index = createRecordIndex<StoreMatch>();
  await forEachItem(storedStores, (stored) => index.addItem({ stored }, getStoreIdentity(stored)));

  const plannedStores: PlannedStore[] = [];
  const problemRows = await collectProblemRows(sourceRows, ({ rowNumber, cells }) => {
    const fields = readStore(cells);
    const route = readRoute(cells);
    const match = index.findItem(getStoreIdentity(fields)) ?? {};
    const { stored, planned } = match;
    if (route && stored && ambiguousRouteKeys.has(getMatchKey({ ...route, storeId: stored.id }))) {
      throw new RowError({ code: 'several_routes' });
    }
    if (planned) {
      const hasSameValues = isDeepStrictEqual(mergeStore(fields, planned.values), planned.values);
      if (!route || !hasSameValues || !isAdditionalRoute(route, planned.routes)) {
        throw new RowError({ code: 'duplicate', rowNumber: planned.row.rowNumber });
      }
      planned.routes.push(route);
      return;
    }
    const values = mergeStore(fields, stored);
    const row = compareValues(rowNumber, values, stored);
    match.planned = { id: stored?.id ?? randomUUID(), values, row, routes: route ? [route] : [] };
    plannedStores.push(match.planned);
    index.addItem(match, getStoreIdentity(values));
  });
  return { plannedStores, problemRows };
}

function listAssignments(stores: PlannedStore[]): ImportedAssignment[] {
  return stores.flatMap(({ id, routes }) => routes.map((route) => ({ ...route, storeId: id })));
}

function upsertStores(transaction: Database, stores: PlannedStore[], createdBy: string) {
  return transaction
    .insertInto('stores')
    .values(stores.map(({ id, values }) => ({ id, createdBy, ...values })))
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet((values) => ({
        name: values.ref('excluded.name'),
        address: values.ref('excluded.address'),
        lat: values.ref('excluded.lat'),
        lng: values.ref('excluded.lng'),
        code: values.ref('excluded.code'),
        chain: values.ref('excluded.chain'),
        radiusM: values.ref('excluded.radiusM'),
      })),
    )
    .execute();
}

export function createStorePlanner({ supervisor, today }: StoreImportContext): ImportPlanner {
  return async (transaction, sourceRows) => {
    const routeContext = { transaction, actorId: supervisor.id, today };
    const { plannedStores, problemRows } = await matchStores(
      await listActiveStores(transaction),
      sourceRows,
      await createRouteReader(transaction, supervisor),
      await getAmbiguousMatchKeys(routeContext),
    );

    const rows: ImportRow[] = [];
    await forEachBatch(plannedStores, async (batch) => {
      const changedRoutes = await previewRecurringAssignments(routeContext, listAssignments(batch));
      const changedRoutesByStoreId = groupBy(changedRoutes, ({ storeId }) => storeId);
      for (const { id, row } of batch) {
        const routeCount = changedRoutesByStoreId.get(id)?.length;
        const status = row.status === 'unchanged' && routeCount ? 'updated' : row.status;
        rows.push({ ...row, status, routeCount });
      }
    });

    return {
      rows: [...rows, ...problemRows],
      async writeChanges() {
        const changedStores = plannedStores.filter(({ row }) => row.status !== 'unchanged');
        await forEachBatch(changedStores, (batch) =>
          upsertStores(transaction, batch, supervisor.id),
        );
        await importRecurringAssignments(routeContext, listAssignments(plannedStores));
      },
    };
  };
}
