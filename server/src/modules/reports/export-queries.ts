import type { Queryable } from '../../db/pool.ts';
import type { FailureReason, StopStatus } from '../../domain/statuses.ts';
import { IS_FINISHED_STOP, IS_STOP_IN_RANGE } from './conditions.ts';
import { getScopeValues, type ReportScope } from './statement-queries.ts';

export interface ExportedStop {
  batchId: string;
  batchReference: string;
  batchCreatedAt: string;
  sequence: number;
  status: StopStatus;
  finishedAt: string | null;
  recipientName: string;
  recipientPhone: string;
  addressText: string;
  zoneName: string;
  itemDescription: string | null;
  heroName: string | null;
  heroCode: string | null;
  distanceKm: number;
  cost: number;
  codAmount: number;
  codCollected: number | null;
  codDifference: number | null;
  failureReason: FailureReason | null;
  failureNote: string | null;
}

/** Returns up to `limit` stops that follow `previous`, by the batch's creation and then sequence. */
export async function selectExportPage(
  database: Queryable,
  scope: ReportScope,
  previous: ExportedStop | undefined,
  limit: number,
): Promise<ExportedStop[]> {
  const { rows } = await database.query<ExportedStop>(
    `SELECT batch_id AS "batchId", reference AS "batchReference",
       batches.created_at AS "batchCreatedAt", sequence, stops.status,
       CASE WHEN ${IS_FINISHED_STOP} THEN status_updated_at END AS "finishedAt",
       recipient_name AS "recipientName", recipient_phone AS "recipientPhone",
       address_text AS "addressText", zone_name AS "zoneName",
       item_description AS "itemDescription", full_name AS "heroName", hero_code AS "heroCode",
       distance_km AS "distanceKm", cost, cod_amount AS "codAmount",
       stops.cod_collected AS "codCollected", stops.cod_collected - cod_amount AS "codDifference",
       failure_reason AS "failureReason", failure_note AS "failureNote"
     FROM batches
     JOIN stops ON stops.batch_id = batches.id
     LEFT JOIN heroes ON heroes.id = batches.hero_id
     WHERE ${IS_STOP_IN_RANGE}
       AND ($5::timestamptz IS NULL OR (
         (batches.created_at, batches.id) >= ($5, $6::uuid) AND (batches.id <> $6 OR sequence > $7)
       ))
     ORDER BY batches.created_at, batches.id, sequence
     LIMIT $8`,
    [
      ...getScopeValues(scope),
      previous?.batchCreatedAt,
      previous?.batchId,
      previous?.sequence,
      limit,
    ],
  );
  return rows;
}
