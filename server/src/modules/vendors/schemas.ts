import { z } from 'zod';
import { APPROVAL_STATUSES, VENDOR_TYPES } from '../../domain/statuses.ts';
import { TEXT_LIMITS } from '../../domain/text.ts';
import {
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  phoneSchema,
  timestampSchema,
} from '../../validation.ts';

export const pickupInputShape = {
  pickupLat: latitudeSchema,
  pickupLng: longitudeSchema,
  pickupAddressText: createOptionalTextSchema(TEXT_LIMITS.addressText),
};

export const pickupShape = {
  pickupLat: z.number(),
  pickupLng: z.number(),
  pickupAddressText: z.string().nullable(),
};

export const vendorInputSchema = z
  .object({
    businessName: createTextSchema(TEXT_LIMITS.businessName),
    vendorType: z.enum(VENDOR_TYPES),
    contactName: createTextSchema(TEXT_LIMITS.contactName),
    contactPhone: phoneSchema,
    cityId: idSchema,
    ...pickupInputShape,
  })
  .meta({ id: 'VendorInput' });

export type VendorInput = z.infer<typeof vendorInputSchema>;

export const vendorSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    businessName: z.string(),
    vendorType: z.enum(VENDOR_TYPES),
    contactName: z.string(),
    contactPhone: z.string(),
    cityId: z.uuid(),
    cityName: z.string(),
    ...pickupShape,
    photoKey: z.string().nullable().meta({ description: 'Changes with the shopfront photo.' }),
    approvalStatus: z.enum(APPROVAL_STATUSES),
    rejectionNote: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Vendor' });

export type Vendor = z.infer<typeof vendorSchema>;

export type Approval = Pick<Vendor, 'approvalStatus' | 'rejectionNote'>;
