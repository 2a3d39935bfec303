import type { PoolClient } from 'pg';
import type { Stop, StopInput, StopPricing } from './schemas.ts';

/** The fields of a stop that a save or a submission can change. */
export type DraftStop = StopInput & StopPricing & Pick<Stop, 'sequence'>;

const COLUMNS: Record<keyof DraftStop, { name: string; type: string }> = {
  id: { name: 'id', type: 'uuid' },
  sequence: { name: 'sequence', type: 'integer' },
  recipientName: { name: 'recipient_name', type: 'text' },
  recipientPhone: { name: 'recipient_phone', type: 'text' },
  addressText: { name: 'address_text', type: 'text' },
  lat: { name: 'lat', type: 'float8' },
  lng: { name: 'lng', type: 'float8' },
  isLocationApproximate: { name: 'is_location_approximate', type: 'boolean' },
  codAmount: { name: 'cod_amount', type: 'numeric' },
  itemDescription: { name: 'item_description', type: 'text' },
  instructions: { name: 'instructions', type: 'text' },
  zoneId: { name: 'zone_id', type: 'uuid' },
  zoneName: { name: 'zone_name', type: 'text' },
  distanceKm: { name: 'distance_km', type: 'numeric' },
  cost: { name: 'cost', type: 'numeric' },
};

export type DraftStopField = keyof DraftStop;

export const DRAFT_STOP_FIELDS = Object.keys(COLUMNS) as DraftStopField[];

/** Returns `stops` as a table named `input` with the columns of `fields`, and its parameters. */
function createInputTable(
  stops: readonly DraftStop[],
  fields: readonly DraftStopField[],
): { table: string; columns: string; values: unknown[] } {
  const arrays = fields.map((field, index) => `$${index + 1}::${COLUMNS[field].type}[]`);
  const columns = fields.map((field) => COLUMNS[field].name).join(', ');
  return {
    table: `unnest(${arrays.join(', ')}) AS input (${columns})`,
    columns,
    values: fields.map((field) => stops.map((stop) => stop[field])),
  };
}

export async function selectDraftStops(client: PoolClient, batchId: string): Promise<DraftStop[]> {
  const columns = DRAFT_STOP_FIELDS.map((field) => `${COLUMNS[field].name} AS "${field}"`);
  const { rows } = await client.query<DraftStop>(
    `SELECT ${columns.join(', ')} FROM stops WHERE batch_id = $1 ORDER BY sequence`,
    [batchId],
  );
  return rows;
}

export async function insertStops(
  client: PoolClient,
  batchId: string,
  stops: readonly DraftStop[],
  now: Date,
): Promise<void> {
  if (stops.length === 0) return;
  const { table, columns, values } = createInputTable(stops, DRAFT_STOP_FIELDS);
  await client.query(
    `INSERT INTO stops (${columns}, batch_id, status_updated_at)
     SELECT *, $${values.length + 1}, $${values.length + 2} FROM ${table}`,
    [...values, batchId, now],
  );
}

export async function updateStops(
  client: PoolClient,
  stops: readonly DraftStop[],
  fields: readonly DraftStopField[],
): Promise<void> {
  if (stops.length === 0) return;
  const { table, values } = createInputTable(stops, ['id', ...fields]);
  const assignments = fields
    .map((field) => COLUMNS[field].name)
    .map((name) => `${name} = input.${name}`);
  await client.query(
    `UPDATE stops SET ${assignments.join(', ')} FROM ${table} WHERE stops.id = input.id`,
    values,
  );
}

export async function deleteStops(client: PoolClient, stopIds: readonly string[]): Promise<void> {
  if (stopIds.length === 0) return;
  await client.query('DELETE FROM stops WHERE id = ANY($1)', [stopIds]);
}
