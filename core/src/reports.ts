import * as z from 'zod/mini';
import { idField } from './fields';

export const REPORT_TARGETS = ['tree', 'walk', 'message'] as const;
export const REPORT_REASONS = ['wrong', 'abuse', 'unsafe', 'other'] as const;
export type ReportTarget = (typeof REPORT_TARGETS)[number];

export const REPORTS_TO_HIDE = 3;

export const newReport = z.object({
  targetType: z.enum(REPORT_TARGETS),
  targetId: idField,
  reason: z.enum(REPORT_REASONS),
});
export type NewReport = z.output<typeof newReport>;
