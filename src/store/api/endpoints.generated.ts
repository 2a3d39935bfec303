import { apiClient as api } from './apiClient';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    signUp: build.mutation<SignUpApiResponse, SignUpApiArg>({
      query: (queryArg) => ({
        url: `/auth/signup`,
        method: 'POST',
        body: queryArg.signUpInput,
      }),
    }),
    signIn: build.mutation<SignInApiResponse, SignInApiArg>({
      query: (queryArg) => ({
        url: `/auth/login`,
        method: 'POST',
        body: queryArg.signInInput,
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({ url: `/auth/logout`, method: 'POST' }),
    }),
    requestPasswordReset: build.mutation<
      RequestPasswordResetApiResponse,
      RequestPasswordResetApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/forgot`,
        method: 'POST',
        body: queryArg.requestPasswordResetInput,
      }),
    }),
    resetPassword: build.mutation<ResetPasswordApiResponse, ResetPasswordApiArg>({
      query: (queryArg) => ({
        url: `/auth/reset`,
        method: 'POST',
        body: queryArg.resetPasswordInput,
      }),
    }),
    deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
      query: (queryArg) => ({
        url: `/auth/delete-account`,
        method: 'POST',
        body: queryArg.deleteAccountInput,
      }),
    }),
    getVendor: build.query<GetVendorApiResponse, GetVendorApiArg>({
      query: () => ({ url: `/vendor` }),
    }),
    saveVendor: build.mutation<SaveVendorApiResponse, SaveVendorApiArg>({
      query: (queryArg) => ({
        url: `/vendor`,
        method: 'PUT',
        body: queryArg.vendorInput,
      }),
    }),
    saveVendorPhoto: build.mutation<SaveVendorPhotoApiResponse, SaveVendorPhotoApiArg>({
      query: (queryArg) => ({
        url: `/vendor/photo`,
        method: 'PUT',
        body: queryArg.body,
      }),
    }),
    getVendorPhoto: build.query<GetVendorPhotoApiResponse, GetVendorPhotoApiArg>({
      query: () => ({ url: `/vendor/photo` }),
    }),
    deleteVendorPhoto: build.mutation<DeleteVendorPhotoApiResponse, DeleteVendorPhotoApiArg>({
      query: () => ({ url: `/vendor/photo`, method: 'DELETE' }),
    }),
    listCities: build.query<ListCitiesApiResponse, ListCitiesApiArg>({
      query: () => ({ url: `/cities` }),
    }),
    listZones: build.query<ListZonesApiResponse, ListZonesApiArg>({
      query: (queryArg) => ({
        url: `/zones`,
        params: {
          cityId: queryArg.cityId,
        },
      }),
    }),
    getTariff: build.query<GetTariffApiResponse, GetTariffApiArg>({
      query: (queryArg) => ({
        url: `/tariff`,
        params: {
          cityId: queryArg.cityId,
        },
      }),
    }),
    listPlaces: build.query<ListPlacesApiResponse, ListPlacesApiArg>({
      query: (queryArg) => ({
        url: `/places`,
        params: {
          cityId: queryArg.cityId,
        },
      }),
    }),
    listBatches: build.query<ListBatchesApiResponse, ListBatchesApiArg>({
      query: (queryArg) => ({
        url: `/batches`,
        params: {
          period: queryArg.period,
          status: queryArg.status,
          q: queryArg.q,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createBatch: build.mutation<CreateBatchApiResponse, CreateBatchApiArg>({
      query: (queryArg) => ({
        url: `/batches`,
        method: 'POST',
        body: queryArg.createBatchInput,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getBatch: build.query<GetBatchApiResponse, GetBatchApiArg>({
      query: (queryArg) => ({
        url: `/batches/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    updateBatch: build.mutation<UpdateBatchApiResponse, UpdateBatchApiArg>({
      query: (queryArg) => ({
        url: `/batches/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PUT',
        body: queryArg.updateBatchInput,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    deleteBatch: build.mutation<DeleteBatchApiResponse, DeleteBatchApiArg>({
      query: (queryArg) => ({
        url: `/batches/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    submitBatch: build.mutation<SubmitBatchApiResponse, SubmitBatchApiArg>({
      query: (queryArg) => ({
        url: `/batches/${encodeURIComponent(String(queryArg.id))}/submit`,
        method: 'POST',
        body: queryArg.submitBatchInput,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    cancelBatch: build.mutation<CancelBatchApiResponse, CancelBatchApiArg>({
      query: (queryArg) => ({
        url: `/batches/${encodeURIComponent(String(queryArg.id))}/cancel`,
        method: 'POST',
        body: queryArg.cancelBatchInput,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    listStops: build.query<ListStopsApiResponse, ListStopsApiArg>({
      query: (queryArg) => ({
        url: `/batches/${encodeURIComponent(String(queryArg.id))}/stops`,
      }),
    }),
    getStop: build.query<GetStopApiResponse, GetStopApiArg>({
      query: (queryArg) => ({
        url: `/stops/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    getProofPhoto: build.query<GetProofPhotoApiResponse, GetProofPhotoApiArg>({
      query: (queryArg) => ({
        url: `/stops/${encodeURIComponent(String(queryArg.id))}/proof`,
      }),
    }),
    listRecipients: build.query<ListRecipientsApiResponse, ListRecipientsApiArg>({
      query: () => ({ url: `/recipients` }),
    }),
    listHeroes: build.query<ListHeroesApiResponse, ListHeroesApiArg>({
      query: (queryArg) => ({
        url: `/heroes`,
        params: {
          cityId: queryArg.cityId,
          q: queryArg.q,
          zoneId: queryArg.zoneId,
          available: queryArg.available,
        },
      }),
    }),
    assignBatch: build.mutation<AssignBatchApiResponse, AssignBatchApiArg>({
      query: (queryArg) => ({
        url: `/batches/${encodeURIComponent(String(queryArg.id))}/assign`,
        method: 'POST',
        body: queryArg.assignBatchInput,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getDashboard: build.query<GetDashboardApiResponse, GetDashboardApiArg>({
      query: (queryArg) => ({
        url: `/dashboard`,
        params: {
          period: queryArg.period,
        },
      }),
    }),
    getCashStatement: build.query<GetCashStatementApiResponse, GetCashStatementApiArg>({
      query: (queryArg) => ({
        url: `/reports/cod`,
        params: {
          from: queryArg['from'],
          to: queryArg.to,
        },
      }),
    }),
    exportStops: build.query<ExportStopsApiResponse, ExportStopsApiArg>({
      query: (queryArg) => ({
        url: `/reports/stops.csv`,
        params: {
          from: queryArg['from'],
          to: queryArg.to,
        },
      }),
    }),
    registerDeviceToken: build.mutation<RegisterDeviceTokenApiResponse, RegisterDeviceTokenApiArg>({
      query: (queryArg) => ({
        url: `/device-tokens`,
        method: 'POST',
        body: queryArg.deviceTokenInput,
      }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    openSocket: build.query<OpenSocketApiResponse, OpenSocketApiArg>({
      query: (queryArg) => ({
        url: `/ws`,
        params: {
          token: queryArg.token,
        },
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type SignUpApiResponse = /** status 201 Success */ Session;
export type SignUpApiArg = {
  signUpInput: SignUpInput;
};
export type SignInApiResponse = /** status 200 Success */ Session;
export type SignInApiArg = {
  signInInput: SignInInput;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
  requestPasswordResetInput: RequestPasswordResetInput;
};
export type ResetPasswordApiResponse = unknown;
export type ResetPasswordApiArg = {
  resetPasswordInput: ResetPasswordInput;
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = {
  deleteAccountInput: DeleteAccountInput;
};
export type GetVendorApiResponse = /** status 200 Success */ Vendor;
export type GetVendorApiArg = void;
export type SaveVendorApiResponse = /** status 200 Success */ Vendor;
export type SaveVendorApiArg = {
  vendorInput: VendorInput;
};
export type SaveVendorPhotoApiResponse = /** status 200 Success */ Vendor;
export type SaveVendorPhotoApiArg = {
  body: {
    /** JPEG, PNG or WebP, of at most 10 MB and 50 megapixels. */
    photo: Blob;
  };
};
export type GetVendorPhotoApiResponse = /** status 200 Success */ Blob;
export type GetVendorPhotoApiArg = void;
export type DeleteVendorPhotoApiResponse = /** status 200 Success */ Vendor;
export type DeleteVendorPhotoApiArg = void;
export type ListCitiesApiResponse = /** status 200 Success */ CityList;
export type ListCitiesApiArg = void;
export type ListZonesApiResponse = /** status 200 Success */ ZoneList;
export type ListZonesApiArg = {
  cityId: string;
};
export type GetTariffApiResponse = /** status 200 Success */ Tariff;
export type GetTariffApiArg = {
  cityId: string;
};
export type ListPlacesApiResponse = /** status 200 Success */ PlaceList;
export type ListPlacesApiArg = {
  cityId: string;
};
export type ListBatchesApiResponse = /** status 200 Success */ BatchPage;
export type ListBatchesApiArg = {
  period?: 'today' | 'yesterday' | 'all';
  status?: 'draft' | 'submitted' | 'assigned' | 'in_progress' | 'completed' | 'cancelled';
  /** Part of the reference, or of a recipient's name or phone number. */
  q?: string;
  cursor?: string;
  limit?: number;
};
export type CreateBatchApiResponse = /** status 201 Success */ Batch;
export type CreateBatchApiArg = {
  /** A repeat with the same key gets the first successful response. */
  'Idempotency-Key'?: string;
  createBatchInput: CreateBatchInput;
};
export type GetBatchApiResponse = /** status 200 Success */ Batch;
export type GetBatchApiArg = {
  id: string;
};
export type UpdateBatchApiResponse = /** status 200 Success */ Batch;
export type UpdateBatchApiArg = {
  id: string;
  /** A repeat with the same key gets the first successful response. */
  'Idempotency-Key'?: string;
  updateBatchInput: UpdateBatchInput;
};
export type DeleteBatchApiResponse = unknown;
export type DeleteBatchApiArg = {
  id: string;
  /** A repeat with the same key gets the first successful response. */
  'Idempotency-Key'?: string;
};
export type SubmitBatchApiResponse = /** status 200 Success */ Batch;
export type SubmitBatchApiArg = {
  id: string;
  /** A repeat with the same key gets the first successful response. */
  'Idempotency-Key'?: string;
  submitBatchInput: SubmitBatchInput;
};
export type CancelBatchApiResponse = /** status 200 Success */ Batch;
export type CancelBatchApiArg = {
  id: string;
  /** A repeat with the same key gets the first successful response. */
  'Idempotency-Key'?: string;
  cancelBatchInput: CancelBatchInput;
};
export type ListStopsApiResponse = /** status 200 Success */ StopList;
export type ListStopsApiArg = {
  id: string;
};
export type GetStopApiResponse = /** status 200 Success */ StopDetail;
export type GetStopApiArg = {
  id: string;
};
export type GetProofPhotoApiResponse = /** status 200 Success */ Blob;
export type GetProofPhotoApiArg = {
  id: string;
};
export type ListRecipientsApiResponse = /** status 200 Success */ RecipientList;
export type ListRecipientsApiArg = void;
export type ListHeroesApiResponse = /** status 200 Success */ HeroList;
export type ListHeroesApiArg = {
  /** Without it, every city is listed. */
  cityId?: string;
  /** Part of the name, code or phone number. */
  q?: string;
  zoneId?: string;
  available?: boolean;
};
export type AssignBatchApiResponse = /** status 200 Success */ Batch;
export type AssignBatchApiArg = {
  id: string;
  /** A repeat with the same key gets the first successful response. */
  'Idempotency-Key'?: string;
  assignBatchInput: AssignBatchInput;
};
export type GetDashboardApiResponse = /** status 200 Success */ Dashboard;
export type GetDashboardApiArg = {
  period?: 'today' | 'yesterday' | 'all';
};
export type GetCashStatementApiResponse = /** status 200 Success */ CashStatement;
export type GetCashStatementApiArg = {
  /** A date in Accra. The range includes it. */
  from: string;
  /** A date in Accra. The range includes it. */
  to: string;
};
export type ExportStopsApiResponse = /** status 200 Success */ string;
export type ExportStopsApiArg = {
  /** A date in Accra. The range includes it. */
  from: string;
  /** A date in Accra. The range includes it. */
  to: string;
};
export type RegisterDeviceTokenApiResponse = unknown;
export type RegisterDeviceTokenApiArg = {
  deviceTokenInput: DeviceTokenInput;
};
export type GetHealthApiResponse = /** status 200 Success */ Health;
export type GetHealthApiArg = void;
export type OpenSocketApiResponse = unknown;
export type OpenSocketApiArg = {
  /** Replaces the bearer header. */
  token?: string;
};
export type Session = {
  token: string;
  vendorId: string;
};
export type ProblemCode =
  | 'validation_failed'
  | 'invalid_reset_code'
  | 'wrong_password'
  | 'invalid_credentials'
  | 'unauthorized'
  | 'vendor_not_approved'
  | 'profile_missing'
  | 'not_found'
  | 'email_taken'
  | 'batch_changed'
  | 'batch_empty'
  | 'id_conflict'
  | 'idempotency_key_reused'
  | 'price_changed'
  | 'city_unavailable'
  | 'hero_offline'
  | 'hero_unavailable'
  | 'stop_conflict'
  | 'active_batches'
  | 'payload_too_large'
  | 'rate_limited'
  | 'internal_error'
  | 'database_unavailable';
export type FieldError = {
  path: string;
  code: string;
};
export type Tariff = {
  cityId: string;
  baseFee: number;
  perKmFee: number;
  minFee: number;
  updatedAt: string;
};
export type Problem = {
  title: string;
  status: number;
  code: ProblemCode;
  detail: string;
  errors?: FieldError[];
  totalCost?: number;
  tariff?: Tariff;
};
export type SignUpInput = {
  email: string;
  password: string;
};
export type SignInInput = {
  email: string;
  password: string;
};
export type RequestPasswordResetInput = {
  email: string;
};
export type ResetPasswordInput = {
  email: string;
  /** The 8 digits from the mail. */
  code: string;
  password: string;
};
export type DeleteAccountInput = {
  password: string;
};
export type Vendor = {
  id: string;
  email: string;
  businessName: string;
  vendorType: 'restaurant' | 'grocery' | 'pharmacy' | 'ecommerce' | 'other';
  contactName: string;
  contactPhone: string;
  cityId: string;
  cityName: string;
  pickupLat: number;
  pickupLng: number;
  pickupAddressText: string | null;
  /** Changes with the shopfront photo. */
  photoKey: string | null;
  approvalStatus: 'pending' | 'approved' | 'rejected' | 'suspended';
  rejectionNote: string | null;
  createdAt: string;
};
export type VendorInput = {
  businessName: string;
  vendorType: 'restaurant' | 'grocery' | 'pharmacy' | 'ecommerce' | 'other';
  contactName: string;
  /** +233 or 0, then 9 digits. Stored with +233. */
  contactPhone: string;
  cityId: string;
  pickupLat: number;
  pickupLng: number;
  pickupAddressText?: string | null;
};
export type City = {
  id: string;
  name: string;
  active: boolean;
  centerLat: number;
  centerLng: number;
};
export type CityList = {
  items: City[];
};
export type Point = {
  lat: number;
  lng: number;
};
export type Zone = {
  id: string;
  cityId: string;
  name: string;
  polygon: Point[];
};
export type ZoneList = {
  items: Zone[];
};
export type Place = {
  name: string;
  category: string;
  area: string;
  lat: number;
  lng: number;
};
export type PlaceList = {
  items: Place[];
  attribution: string | null;
};
export type BatchHero = {
  id: string;
  fullName: string;
  heroCode: string;
  phone: string;
};
export type TariffFees = {
  baseFee: number;
  perKmFee: number;
  minFee: number;
};
export type Batch = {
  id: string;
  reference: string;
  vendorId: string;
  status: 'draft' | 'submitted' | 'assigned' | 'in_progress' | 'completed' | 'cancelled';
  version: number;
  heroId: string | null;
  hero: BatchHero | null;
  cityId: string;
  cityName: string;
  pickupLat: number;
  pickupLng: number;
  pickupAddressText: string | null;
  note: string | null;
  tariff: TariffFees;
  stopCount: number;
  inTransitCount: number;
  deliveredCount: number;
  failedCount: number;
  totalCost: number;
  totalCod: number;
  codCollected: number;
  createdAt: string;
  submittedAt: string | null;
  assignedAt: string | null;
  acceptedAt: string | null;
  startedAt: string | null;
  completedAt: string | null;
  cancelledAt: string | null;
  updatedAt: string;
};
export type BatchPage = {
  items: Batch[];
  nextCursor: string | null;
};
export type StopInput = {
  id: string;
  recipientName: string;
  /** +233 or 0, then 9 digits. Stored with +233. */
  recipientPhone: string;
  addressText: string;
  lat: number;
  lng: number;
  codAmount: number;
  itemDescription?: string | null;
  instructions?: string | null;
  isLocationApproximate?: boolean | null;
};
export type CreateBatchInput = {
  pickupLat: number;
  pickupLng: number;
  pickupAddressText?: string | null;
  note?: string | null;
  stops: StopInput[];
  id: string;
};
export type UpdateBatchInput = {
  pickupLat: number;
  pickupLng: number;
  pickupAddressText?: string | null;
  note?: string | null;
  stops: StopInput[];
  version: number;
};
export type SubmitBatchInput = {
  version: number;
  expectedTotalCost: number;
};
export type CancelBatchInput = {
  version: number;
};
export type Stop = {
  id: string;
  batchId: string;
  sequence: number;
  recipientName: string;
  recipientPhone: string;
  addressText: string;
  lat: number;
  lng: number;
  isLocationApproximate: boolean;
  zoneId: string;
  zoneName: string;
  distanceKm: number;
  cost: number;
  codAmount: number;
  codCollected: number | null;
  itemDescription: string | null;
  instructions: string | null;
  status: 'pending' | 'in_transit' | 'delivered' | 'failed';
  failureReason:
    ('recipient_absent' | 'wrong_address' | 'refused' | 'unreachable' | 'other') | null;
  failureNote: string | null;
  proofPhotoKey: string | null;
  statusUpdatedAt: string;
};
export type StopList = {
  items: Stop[];
  batchVersion: number;
};
export type StopStatusChange = {
  status: 'pending' | 'in_transit' | 'delivered' | 'failed';
  changedAt: string;
};
export type StopDetail = {
  id: string;
  batchId: string;
  sequence: number;
  recipientName: string;
  recipientPhone: string;
  addressText: string;
  lat: number;
  lng: number;
  isLocationApproximate: boolean;
  zoneId: string;
  zoneName: string;
  distanceKm: number;
  cost: number;
  codAmount: number;
  codCollected: number | null;
  itemDescription: string | null;
  instructions: string | null;
  status: 'pending' | 'in_transit' | 'delivered' | 'failed';
  failureReason:
    ('recipient_absent' | 'wrong_address' | 'refused' | 'unreachable' | 'other') | null;
  failureNote: string | null;
  proofPhotoKey: string | null;
  statusUpdatedAt: string;
  batchReference: string;
  batchStatus: 'draft' | 'submitted' | 'assigned' | 'in_progress' | 'completed' | 'cancelled';
  batchVersion: number;
  /** Oldest first. */
  statusHistory: StopStatusChange[];
};
export type Recipient = {
  recipientName: string;
  recipientPhone: string;
  addressText: string;
  /** Null when a delivery to this location failed as wrong_address. */
  lat: number | null;
  /** Null when a delivery to this location failed as wrong_address. */
  lng: number | null;
  isLocationApproximate: boolean;
  instructions: string | null;
  /** Stops in submitted batches that are not cancelled. */
  deliveryCount: number;
  lastUsedAt: string;
};
export type RecipientList = {
  items: Recipient[];
};
export type Hero = {
  id: string;
  fullName: string;
  heroCode: string;
  /** Null outside the vendor's city. */
  phone: string | null;
  cityId: string;
  cityName: string;
  zoneIds: string[];
  /** In the order of zoneIds. */
  zoneNames: string[];
  availability: 'available' | 'busy' | 'offline';
  /** Batches that are assigned or in progress. */
  activeBatchCount: number;
  lastSeenAt: string | null;
};
export type HeroList = {
  items: Hero[];
};
export type AssignBatchInput = {
  version: number;
  heroId: string;
};
export type DailyStopCounts = {
  date: string;
  deliveredCount: number;
  failedCount: number;
};
export type FailureReasonCount = {
  reason: 'recipient_absent' | 'wrong_address' | 'refused' | 'unreachable' | 'other';
  count: number;
};
export type Dashboard = {
  /** Today's date in Accra. */
  date: string;
  monthBatchCount: number;
  deliveredCount: number;
  failedCount: number;
  /** Delivered ÷ finished, from 0 to 1. Null when no stop has finished. */
  successRate: number | null;
  codExpected: number;
  codCollected: number;
  deliveryCost: number;
  /** The last 14 days, oldest first, by the day a stop finished. */
  dailyStopCounts: DailyStopCounts[];
  /** The period's reasons, most frequent first. */
  failureReasons: FailureReasonCount[];
  /** Unfinished batches of any date and the period's latest others, newest first. */
  recentBatches: Batch[];
};
export type CashTotals = {
  deliveredCount: number;
  failedCount: number;
  openCount: number;
  /** codCollected + codOutstanding + codFailed + codShort − codOver */
  codExpected: number;
  codCollected: number;
  /** The COD of stops that are still open. */
  codOutstanding: number;
  /** The COD of stops that failed. */
  codFailed: number;
  codShort: number;
  codOver: number;
  deliveryCost: number;
};
export type HeroCash = {
  /** Null for batches that have no hero yet. */
  heroId: string | null;
  heroName: string | null;
  heroCode: string | null;
  totals: CashTotals;
};
export type PaymentDifference = {
  stopId: string;
  batchId: string;
  batchReference: string;
  sequence: number;
  recipientName: string;
  heroId: string;
  codAmount: number;
  codCollected: number;
  deliveredAt: string;
};
export type DashboardComparison = {
  /** Collected on batches created in the range. */
  codCollected: number;
  /** Collected in the range, on batches created before it. */
  codFromEarlierBatches: number;
  /** Collected after the range, on batches created in it. */
  codCollectedLater: number;
};
export type CashStatement = {
  from: string;
  to: string;
  totals: CashTotals;
  /** Most cash collected first. */
  heroes: HeroCash[];
  /** Every short or over payment, newest first. */
  differences: PaymentDifference[];
  dashboard: DashboardComparison;
};
export type DeviceTokenInput = {
  token: string;
  platform: 'android' | 'ios';
};
export type Health = {
  status: 'ok';
};
export type BatchUpdatedEvent = {
  reference: string;
  status: 'draft' | 'submitted' | 'assigned' | 'in_progress' | 'completed' | 'cancelled';
  version: number;
  heroId: string | null;
  hero: BatchHero | null;
  stopCount: number;
  inTransitCount: number;
  deliveredCount: number;
  failedCount: number;
  totalCost: number;
  totalCod: number;
  codCollected: number;
  createdAt: string;
  submittedAt: string | null;
  assignedAt: string | null;
  acceptedAt: string | null;
  startedAt: string | null;
  completedAt: string | null;
  cancelledAt: string | null;
  updatedAt: string;
  type: 'batch.updated';
  batchId: string;
  /** True when the write changed stops or batch fields that no event carries. */
  requiresRefetch: boolean;
};
export type BatchDeletedEvent = {
  type: 'batch.deleted';
  batchId: string;
};
export type StopUpdatedEvent = {
  batchId: string;
  sequence: number;
  recipientName: string;
  status: 'pending' | 'in_transit' | 'delivered' | 'failed';
  failureReason:
    ('recipient_absent' | 'wrong_address' | 'refused' | 'unreachable' | 'other') | null;
  failureNote: string | null;
  codCollected: number | null;
  proofPhotoKey: string | null;
  statusUpdatedAt: string;
  type: 'stop.updated';
  stopId: string;
  batchReference: string;
  /** The batch's version after this change. */
  version: number;
};
export type HeroAvailabilityEvent = {
  availability: 'available' | 'busy' | 'offline';
  /** Batches that are assigned or in progress. */
  activeBatchCount: number;
  lastSeenAt: string | null;
  type: 'hero.availability';
  heroId: string;
};
export type HeroUpdatedEvent = {
  type: 'hero.updated';
  heroId: string;
};
export type VendorUpdatedEvent = {
  approvalStatus: 'pending' | 'approved' | 'rejected' | 'suspended';
  rejectionNote: string | null;
  cityId: string;
  type: 'vendor.updated';
};
export type HeartbeatEvent = {
  type: 'heartbeat';
};
export type RealtimeEvent =
  | BatchUpdatedEvent
  | BatchDeletedEvent
  | StopUpdatedEvent
  | HeroAvailabilityEvent
  | HeroUpdatedEvent
  | VendorUpdatedEvent
  | HeartbeatEvent;
