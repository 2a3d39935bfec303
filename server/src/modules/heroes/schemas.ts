import { z } from 'zod';
import { HERO_AVAILABILITIES } from '../../domain/statuses.ts';
import { createTextSchema, idSchema, timestampSchema } from '../../validation.ts';
import { versionSchema } from '../batches/schemas.ts';

export const heroSchema = z
  .object({
    id: z.uuid(),
    fullName: z.string(),
    heroCode: z.string(),
    phone: z.string().nullable().meta({ description: "Null outside the vendor's city." }),
    cityId: z.uuid(),
    cityName: z.string(),
    zoneIds: z.array(z.uuid()),
    zoneNames: z.array(z.string()).meta({ description: 'In the order of zoneIds.' }),
    availability: z.enum(HERO_AVAILABILITIES),
    activeBatchCount: z.int().meta({ description: 'Batches that are assigned or in progress.' }),
    lastSeenAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Hero' });

export type Hero = z.infer<typeof heroSchema>;

/** A hero as the operator sees it. */
export interface HeroRecord extends Hero {
  phone: string;
  active: boolean;
}

export const heroListSchema = z.object({ items: z.array(heroSchema) }).meta({ id: 'HeroList' });

export type HeroList = z.infer<typeof heroListSchema>;

export const listHeroesQuerySchema = z.object({
  cityId: idSchema.optional().meta({ description: 'Without it, every city is listed.' }),
  q: createTextSchema({ min: 0, max: 200 })
    .optional()
    .meta({ description: 'Part of the name, code or phone number.' }),
  zoneId: idSchema.optional(),
  available: z
    .stringbool()
    .meta({ override: { type: 'boolean' }, description: 'True omits busy and offline heroes.' })
    .optional(),
});

export type ListHeroesQuery = z.infer<typeof listHeroesQuerySchema>;

export const assignBatchInputSchema = z
  .object({ version: versionSchema, heroId: idSchema })
  .meta({ id: 'AssignBatchInput' });

export type AssignBatchInput = z.infer<typeof assignBatchInputSchema>;
