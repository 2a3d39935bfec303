import type { PoolClient } from 'pg';
import { getFirstRow, type Queryable } from '../../db/pool.ts';
import type { ApprovalStatus } from '../../domain/statuses.ts';
import type { Approval, Vendor, VendorInput } from './schemas.ts';

const VENDOR_COLUMNS = `
  id, (SELECT email FROM accounts WHERE accounts.id = vendors.id) AS email,
  business_name AS "businessName", vendor_type AS "vendorType", contact_name AS "contactName",
  contact_phone AS "contactPhone", city_id AS "cityId",
  (SELECT name FROM cities WHERE cities.id = vendors.city_id) AS "cityName",
  pickup_lat AS "pickupLat", pickup_lng AS "pickupLng", pickup_address_text AS "pickupAddressText",
  photo_key AS "photoKey", approval_status AS "approvalStatus", rejection_note AS "rejectionNote",
  created_at AS "createdAt"`;

const SELECT_VENDOR = `SELECT ${VENDOR_COLUMNS} FROM vendors WHERE id = $1 AND erased_at IS NULL`;

export async function selectVendor(database: Queryable, vendorId: string): Promise<Vendor | null> {
  const { rows } = await database.query<Vendor>(SELECT_VENDOR, [vendorId]);
  return rows[0] ?? null;
}

export async function lockVendor(
  client: PoolClient,
  vendorId: string,
  lockStrength: 'SHARE' | 'NO KEY UPDATE',
): Promise<Vendor | null> {
  const { rows } = await client.query<Vendor>(`${SELECT_VENDOR} FOR ${lockStrength}`, [vendorId]);
  return rows[0] ?? null;
}

export async function selectVendors(
  database: Queryable,
  approvalStatus?: ApprovalStatus,
): Promise<Vendor[]> {
  const { rows } = await database.query<Vendor>(
    `SELECT ${VENDOR_COLUMNS} FROM vendors
     WHERE erased_at IS NULL AND ($1::text IS NULL OR approval_status = $1)
     ORDER BY created_at, id`,
    [approvalStatus],
  );
  return rows;
}

/** Returns null when the vendor has been erased. */
export async function upsertVendor(
  database: Queryable,
  vendorId: string,
  profile: VendorInput & Approval,
  now: Date,
): Promise<Vendor | null> {
  const { rows } = await database.query<Vendor>(
    `INSERT INTO vendors (
       id, business_name, vendor_type, contact_name, contact_phone, city_id, pickup_lat,
       pickup_lng, pickup_address_text, approval_status, rejection_note, created_at
     ) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
     ON CONFLICT (id) DO UPDATE
       SET business_name = $2, vendor_type = $3, contact_name = $4, contact_phone = $5,
           city_id = $6, pickup_lat = $7, pickup_lng = $8, pickup_address_text = $9,
           approval_status = $10, rejection_note = $11
       WHERE vendors.erased_at IS NULL
     RETURNING ${VENDOR_COLUMNS}`,
    [
      vendorId,
      profile.businessName,
      profile.vendorType,
      profile.contactName,
      profile.contactPhone,
      profile.cityId,
      profile.pickupLat,
      profile.pickupLng,
      profile.pickupAddressText,
      profile.approvalStatus,
      profile.rejectionNote,
      now,
    ],
  );
  return rows[0] ?? null;
}

export async function updateApproval(
  database: Queryable,
  vendorId: string,
  { approvalStatus, rejectionNote }: Approval,
): Promise<Vendor> {
  const result = await database.query<Vendor>(
    `UPDATE vendors SET approval_status = $2, rejection_note = $3 WHERE id = $1
     RETURNING ${VENDOR_COLUMNS}`,
    [vendorId, approvalStatus, rejectionNote],
  );
  return getFirstRow(result);
}

export async function updatePhotoKey(
  database: Queryable,
  vendorId: string,
  photoKey: string | null,
): Promise<void> {
  await database.query('UPDATE vendors SET photo_key = $2 WHERE id = $1', [vendorId, photoKey]);
}
