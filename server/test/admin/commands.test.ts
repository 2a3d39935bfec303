import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { describe, expect, it } from 'vitest';
import { runAdminCommand } from '../support/admin.ts';
import { buildVendorInput, createAccount, createVendor } from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

function runCommand(...args) {
  return runAdminCommand(server, ...args);
}

async function runForJson(...args) {
  return JSON.parse(await runCommand(...args, '--json'));
}

describe('list-vendors', () => {
  it('filters by status', async () => {
    await createVendor(server);
    const { email } = await createVendor(server, { approvalStatus: 'pending' });

    expect(await runForJson('list-vendors', '--status', 'pending')).toMatchObject([{ email }]);
  });

  it("does not pass a vendor's control characters to the terminal", async () => {
    const vendor = await createVendor(server);
    const input = buildVendorInput(vendor.cityId, { businessName: 'Chop\u001b[2JBar' });
    await vendor.client.put('/vendor').send(input);

    expect(await runCommand('list-vendors')).toContain('Chop [2JBar');
  });
});

describe('set-approval', () => {
  it('stores the status and the note for the vendor to read', async () => {
    const vendor = await createVendor(server, { approvalStatus: 'pending' });

    await runCommand(
      'set-approval',
      vendor.email.toUpperCase(),
      'rejected',
      '--note',
      'No licence',
    );

    const { body } = await vendor.client.get('/vendor');
    expect(body).toMatchObject({ approvalStatus: 'rejected', rejectionNote: 'No licence' });
  });

  it('clears the note on approval', async () => {
    const { email } = await createVendor(server);
    await runCommand('set-approval', email, 'rejected', '--note', 'No licence');

    expect(await runForJson('set-approval', email, 'approved')).toMatchObject({
      rejectionNote: null,
    });
  });

  it('refuses a note that the vendor would never see', async () => {
    const { email } = await createVendor(server);

    await expect(runCommand('set-approval', email, 'approved', '--note', 'Hi')).rejects.toThrow(
      /note/,
    );
  });

  it('names an unknown email', async () => {
    await expect(runCommand('set-approval', 'no@example.com', 'approved')).rejects.toThrow(
      'No account has the email no@example.com',
    );
  });

  it('refuses an account without a profile', async () => {
    const { email } = await createAccount(server);

    await expect(runCommand('set-approval', email, 'approved')).rejects.toThrow(
      /not saved a profile/,
    );
  });
});

describe('set-tariff', () => {
  function setTariff(cityName, perKmFee) {
    const fees = ['--base-fee', '12', '--per-km-fee', perKmFee, '--min-fee', '20'];
    return runForJson('set-tariff', cityName, ...fees);
  }

  it('finds the city in any letter case', async () => {
    const tariff = await setTariff('accra', '4.15');

    expect(tariff).toMatchObject({ baseFee: 12, perKmFee: 4.15, minFee: 20 });
  });

  it.each(['-1', '4.155', 'free', ''])('refuses the fee %j', async (fee) => {
    await expect(setTariff('Accra', fee)).rejects.toThrow(/--per-km-fee/);
  });

  it('names an unknown city', async () => {
    await expect(setTariff('Lomé', '3')).rejects.toThrow('City "Lomé" does not exist');
  });
});

describe('set-city', () => {
  it('changes only what the options name', async () => {
    await runCommand('set-city', 'Accra', '--no-active');

    const city = await runForJson('set-city', 'Accra', '--center', '5.6037,-0.187');

    expect(city).toMatchObject({ active: false, centerLat: 5.6037, centerLng: -0.187 });
  });

  it('refuses a centre with swapped coordinates', async () => {
    await expect(runCommand('set-city', 'Accra', '--center', '-0.187,5.6')).rejects.toThrow(
      /LAT,LNG/,
    );
  });
});

describe('the admin process', () => {
  function runProcess(env, ...args) {
    const nodeArguments = ['--import', 'tsx', 'src/admin/main.ts', ...args];
    return promisify(execFile)(process.execPath, nodeArguments, { env });
  }

  it('prints help without a database', async () => {
    const { stdout } = await runProcess({}, 'set-approval', '--help');

    expect(stdout).toContain('--note');
  });

  it('exits with status 1 and a one-line message on failure', async () => {
    const result = runProcess({ DATABASE_URL: server.databaseUrl }, 'set-city', 'Lomé');

    await expect(result).rejects.toMatchObject({
      code: 1,
      stderr: 'City "Lomé" does not exist; import-zones creates cities\n',
    });
  });
});
