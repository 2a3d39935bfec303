import { z } from 'zod';

const placeSchema = z
  .object({
    name: z.string(),
    category: z.string(),
    area: z.string(),
    lat: z.number(),
    lng: z.number(),
  })
  .meta({ id: 'Place' });

export type Place = z.infer<typeof placeSchema>;

export const placeListSchema = z
  .object({ items: z.array(placeSchema), attribution: z.string().nullable() })
  .meta({ id: 'PlaceList' });

export type PlaceList = z.infer<typeof placeListSchema>;
