import { z } from 'zod';
import { decimalSchema, idSchema, localDateSchema } from './primitive.type';

/** The most that an acknowledged limit covers. Amounts count toward the limit. */
const acknowledgedExcessSchema = z.object({
  nutrientId: idSchema,
  supplementIds: z.array(idSchema),
  highestAmount: decimalSchema,
  averageAmount: decimalSchema,
});

/** The user's answer to one safety finding. */
export const acknowledgmentSchema = z.object({
  findingId: idSchema,
  /** The finding's `fingerprint` at the time. */
  fingerprint: z.string(),
  reason: z.enum(['clinician', 'aware', 'keepTimes']),
  startDate: localDateSchema,
  /** The last date that it covers. Null while it has no end. */
  endDate: localDateSchema.nullable(),
  /** True once its finding is gone. It is then kept for the report, and covers no later plan. */
  isClosed: z.boolean(),
  /** Null unless the finding is an excess. */
  excess: acknowledgedExcessSchema.nullable(),
});

export type Acknowledgment = z.infer<typeof acknowledgmentSchema>;
export type AcknowledgmentReason = Acknowledgment['reason'];
