import type { RouteTable } from './route';

export const classRegisterRoutes = {} as const satisfies RouteTable;
