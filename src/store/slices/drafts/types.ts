import type { Point } from '@domain/geo';

import type { ImportRow } from './importRow';

/** What the vendor enters for a stop. `recipientPhone` is normalized; absent text is ''. */
export interface StopFields extends Point {
  recipientName: string;
  recipientPhone: string;
  addressText: string;
  codAmount: number;
  itemDescription: string;
  instructions: string;
  isLocationApproximate: boolean;
}

export interface DraftStop extends StopFields {
  /** Identifies the stop on this phone, and never changes. */
  id: string;
  /** Identifies the stop in the API. It changes with the draft's `batchId`. */
  serverId: string;
}

export interface Pickup extends Point {
  addressText: string;
}

/** The part of a draft that is sent to the server. */
export interface DraftContent {
  pickup: Pickup;
  note: string;
  stops: DraftStop[];
}

/** A save that is stored before it is sent, and resent unchanged until it is answered. */
export interface PendingSave {
  idempotencyKey: string;
  revision: number;
  content: DraftContent;
}

/** Why the server refused the draft. */
export interface DraftRejection {
  /** The background sync does not send this revision again. */
  revision: number;
  code: string;
  stopIds: string[];
  isPickupRejected: boolean;
}

export interface Draft extends DraftContent {
  /** Identifies the draft on this phone and in routes, and never changes. */
  id: string;
  /** Identifies the batch in the API. A conflict gives the draft a new one. */
  batchId: string;
  createdAt: string;
  /** Pasted rows under review. They stay on the phone. */
  importRows: ImportRow[];
  /** Set by "Save draft", so that a draft without content is kept. */
  isSavedByVendor: boolean;
  /** Hidden from the vendor, and removed once the server has deleted it too. */
  isDeleted: boolean;
  /** Counts edits of the content. */
  revision: number;
  /** The last `revision` that the server has, or null before the batch exists. */
  syncedRevision: number | null;
  serverVersion: number | null;
  reference: string | null;
  pendingSave: PendingSave | null;
  /** Set while the outcome of a submit request is unknown. The editor is locked meanwhile. */
  pendingSubmit: { expectedTotalCost: number } | null;
  rejection: DraftRejection | null;
}

/** A Stop Form as typed, valid or not. */
export interface StopFormValues {
  recipientName: string;
  recipientPhone: string;
  addressText: string;
  location: (Point & { isApproximate: boolean }) | null;
  codAmountText: string;
  itemDescription: string;
  instructions: string;
}

/** The key in `StopForms` of the form that adds a stop. */
export const NEW_STOP_FORM_KEY = 'new';

/** A draft's unfinished forms, by stop id or `NEW_STOP_FORM_KEY`. */
export type StopForms = Record<string, StopFormValues>;

export type RemoteChange = 'changed' | 'submitted' | 'cancelled' | 'deleted';

/** Something that happened to a draft in the background, kept until the vendor dismisses it. */
export type DraftNotice =
  | { id: string; kind: RemoteChange; reference: string | null; keptDraftId: string | null }
  | { id: string; kind: 'damaged' };

export interface DraftsState {
  byId: Record<string, Draft>;
  stopFormsByDraftId: Record<string, StopForms>;
  notices: DraftNotice[];
  /** True while the phone's storage refuses writes. */
  hasStorageError: boolean;
}
