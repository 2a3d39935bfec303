import { describe, expect, it } from 'vitest';
import { getCityByName, setCity } from '../../src/modules/cities/service.ts';
import { setApproval } from '../../src/modules/vendors/service.ts';
import { KUMASI_PICKUP } from '../support/cities.ts';
import { buildVendorInput, createAccount, createVendor } from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

const KUMASI_PICKUP_FIELDS = { pickupLat: KUMASI_PICKUP.lat, pickupLng: KUMASI_PICKUP.lng };

async function saveProfile(account, overrides = {}, cityName = 'Accra') {
  const city = await getCityByName(server.pool, cityName);
  return account.client.put('/vendor').send(buildVendorInput(city.id, overrides));
}

describe('GET /vendor', () => {
  it('returns profile_missing before the profile is saved', async () => {
    const account = await createAccount(server);

    const response = await account.client.get('/vendor');

    expect(response.body).toMatchObject({ status: 404, code: 'profile_missing' });
  });
});

describe('PUT /vendor', () => {
  it('creates a pending vendor, whatever status the request names', async () => {
    const account = await createAccount(server);

    const { body } = await saveProfile(account, { approvalStatus: 'approved' });

    expect(body).toMatchObject({ id: account.id, email: account.email, approvalStatus: 'pending' });
  });

  it('normalizes the phone number', async () => {
    const account = await createAccount(server);

    const { body } = await saveProfile(account, { contactPhone: '024 000 0100' });

    expect(body.contactPhone).toBe('+233240000100');
  });

  it("refuses a pickup in another city's zone", async () => {
    const account = await createAccount(server);

    const { body } = await saveProfile(account, KUMASI_PICKUP_FIELDS);

    expect(body.errors).toEqual([{ path: 'pickupLat', code: 'outside_service_area' }]);
  });

  it('refuses an inactive city', async () => {
    const account = await createAccount(server);
    await setCity(server, 'Accra', { active: false });

    const { body } = await saveProfile(account);

    expect(body).toMatchObject({ status: 409, code: 'city_unavailable' });
  });

  it('keeps the approval when other details change', async () => {
    const vendor = await createVendor(server);

    const { body } = await saveProfile(vendor, { contactName: 'Esi', vendorType: 'grocery' });

    expect(body).toMatchObject({ contactName: 'Esi', approvalStatus: 'approved' });
  });

  it('returns the vendor to pending when the business name changes', async () => {
    const vendor = await createVendor(server);

    const { body } = await saveProfile(vendor, { businessName: 'Esi’s Grill' });

    expect(body.approvalStatus).toBe('pending');
  });

  it('returns the vendor to pending when the city changes', async () => {
    const vendor = await createVendor(server);

    const { body } = await saveProfile(vendor, KUMASI_PICKUP_FIELDS, 'Kumasi');

    expect(body).toMatchObject({ cityName: 'Kumasi', approvalStatus: 'pending' });
  });

  it('returns a rejected vendor to pending, without the note', async () => {
    const vendor = await createVendor(server);
    await setApproval(server, { email: vendor.email, approvalStatus: 'rejected', note: 'No ID' });

    const { body } = await saveProfile(vendor);

    expect(body).toMatchObject({ approvalStatus: 'pending', rejectionNote: null });
  });

  it('never lifts a suspension', async () => {
    const vendor = await createVendor(server, { approvalStatus: 'suspended' });

    const { body } = await saveProfile(vendor, { businessName: 'Esi’s Grill' });

    expect(body.approvalStatus).toBe('suspended');
  });
});
