import type { RouteTable } from './route';

export const absenteeRoutes = {} as const satisfies RouteTable;
