import type { RouteTable } from '../../src/types/navigation';

export const CONSULTATION_ROUTES: RouteTable = {};
