import type { PoolClient } from 'pg';
import { runInTransaction } from '../../db/transaction.ts';
import type { ServiceContext } from '../../dependencies.ts';
import type { ApprovalStatus } from '../../domain/statuses.ts';
import { normalizeEmail } from '../../domain/text.ts';
import { AppError, createValidationError } from '../../errors.ts';
import { publishVendorUpdated } from '../../realtime/publish.ts';
import { selectAccountByEmail } from '../auth/queries.ts';
import { loadServiceArea } from '../cities/service.ts';
import { lockVendor, selectVendor, updateApproval, upsertVendor } from './queries.ts';
import type { Approval, Vendor, VendorInput } from './schemas.ts';

export interface SetApprovalCommand {
  email: string;
  approvalStatus: ApprovalStatus;
  /** Shown to a rejected or suspended vendor. */
  note?: string | null;
}

export async function getVendor({ pool }: ServiceContext, vendorId: string): Promise<Vendor> {
  const vendor = await selectVendor(pool, vendorId);
  if (!vendor) throw new AppError('profile_missing');
  return vendor;
}

export function assertApproved(vendor: Vendor | null): asserts vendor is Vendor {
  if (vendor?.approvalStatus !== 'approved') throw new AppError('vendor_not_approved');
}

/** The lock keeps the vendor's approval and city unchanged until the transaction ends. */
export async function lockApprovedVendor(client: PoolClient, vendorId: string): Promise<Vendor> {
  const vendor = await lockVendor(client, vendorId, 'SHARE');
  assertApproved(vendor);
  return vendor;
}

function getApprovalAfterEdit(vendor: Vendor | null, input: VendorInput): Approval {
  if (vendor?.approvalStatus === 'suspended') {
    return { approvalStatus: 'suspended', rejectionNote: vendor.rejectionNote };
  }
  const keepsApproval =
    vendor?.approvalStatus === 'approved' &&
    vendor.businessName === input.businessName &&
    vendor.cityId === input.cityId;
  return { approvalStatus: keepsApproval ? 'approved' : 'pending', rejectionNote: null };
}

export function saveVendor(
  { pool, clock }: ServiceContext,
  vendorId: string,
  input: VendorInput,
): Promise<Vendor> {
  return runInTransaction(pool, async (client) => {
    const { locateZone } = await loadServiceArea(client, input.cityId);
    if (!locateZone({ lat: input.pickupLat, lng: input.pickupLng })) {
      throw createValidationError([{ path: 'pickupLat', code: 'outside_service_area' }]);
    }
    const previousVendor = await lockVendor(client, vendorId, 'NO KEY UPDATE');
    const approval = getApprovalAfterEdit(previousVendor, input);
    const vendor = await upsertVendor(client, vendorId, { ...input, ...approval }, clock.now());
    if (!vendor) throw new AppError('unauthorized');
    await publishVendorUpdated(client, vendor);
    return vendor;
  });
}

export async function setApproval(
  { pool }: ServiceContext,
  { email, approvalStatus, note = null }: SetApprovalCommand,
): Promise<Vendor> {
  if (note && approvalStatus !== 'rejected' && approvalStatus !== 'suspended') {
    throw new AppError(
      'validation_failed',
      `A note applies to the statuses rejected and suspended, not to ${approvalStatus}`,
    );
  }
  return runInTransaction(pool, async (client) => {
    const account = await selectAccountByEmail(client, normalizeEmail(email));
    if (!account) throw new AppError('not_found', `No account has the email ${email}`);
    const vendor = await lockVendor(client, account.id, 'NO KEY UPDATE');
    if (!vendor) throw new AppError('profile_missing', `${email} has not saved a profile yet`);
    const approval = { approvalStatus, rejectionNote: note };
    const updatedVendor = await updateApproval(client, vendor.id, approval);
    await publishVendorUpdated(client, updatedVendor);
    return updatedVendor;
  });
}
