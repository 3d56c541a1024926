import type { RouteTable } from './route';

export const dayReportRoutes = {} as const satisfies RouteTable;
