import { z } from 'zod';
import { idSchema, timestampSchema } from '../../validation.ts';

export const cityQuerySchema = z.object({ cityId: idSchema });

const pointSchema = z.object({ lat: z.number(), lng: z.number() }).meta({ id: 'Point' });

export const citySchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    active: z.boolean(),
    centerLat: z.number(),
    centerLng: z.number(),
  })
  .meta({ id: 'City' });

export type City = z.infer<typeof citySchema>;

export const cityListSchema = z.object({ items: z.array(citySchema) }).meta({ id: 'CityList' });

export const zoneSchema = z
  .object({ id: z.uuid(), cityId: z.uuid(), name: z.string(), polygon: z.array(pointSchema) })
  .meta({ id: 'Zone' });

export type Zone = z.infer<typeof zoneSchema>;

export const zoneListSchema = z.object({ items: z.array(zoneSchema) }).meta({ id: 'ZoneList' });

export const tariffFeesSchema = z
  .object({ baseFee: z.number(), perKmFee: z.number(), minFee: z.number() })
  .meta({ id: 'TariffFees' });

export type TariffFees = z.infer<typeof tariffFeesSchema>;

export const tariffSchema = z
  .object({ cityId: z.uuid(), ...tariffFeesSchema.shape, updatedAt: timestampSchema })
  .meta({ id: 'Tariff' });

export type Tariff = z.infer<typeof tariffSchema>;
