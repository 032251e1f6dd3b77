import { alertsTable } from './alerts';
import { answersTable } from './answers';
import { visitsTable } from './visits';

export const TABLES = [visitsTable, answersTable, alertsTable];
