import type { Schemas } from '@/types/api';

import type { HttpClient } from './http';

export interface ReportTarget {
  type: Schemas['ReportTargetType'];
  id: string;
}

export async function createReport(
  http: HttpClient,
  request: Schemas['ReportRequest'],
): Promise<void> {
  await http.post('/reports', request);
}
