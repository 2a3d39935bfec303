import { describe, expect, it } from 'vitest';
import { runAdminCommand } from '../support/admin.ts';
import { createClient } from '../support/factories.ts';
import { createAssignment, createHero } from '../support/heroes.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

async function runJsonCommand(...args) {
  return JSON.parse(await runAdminCommand(server, ...args, '--json'));
}

function buildCreateArguments(overrides = {}) {
  const options = {
    '--name': 'Esi Quaye',
    '--code': 'H-205',
    '--phone': '024 000 0205',
    '--city': 'accra',
    '--zones': 'osu, Tema,Osu',
    ...overrides,
  };
  return ['create-hero', ...Object.entries(options).flat()];
}

async function getTokenStatus(token) {
  return (await createClient(server, token).get('/rider/batches')).status;
}

describe('create-hero', () => {
  it('creates an offline hero with normalized values', async () => {
    expect(await runJsonCommand(...buildCreateArguments())).toMatchObject({
      phone: '+233240000205',
      cityName: 'Accra',
      zoneNames: ['Osu', 'Tema'],
      availability: 'offline',
      lastSeenAt: null,
    });
  });

  it('prints a token that the rider routes accept', async () => {
    const output = await runAdminCommand(server, ...buildCreateArguments());

    expect(await getTokenStatus(/^token +(\S+)$/m.exec(output)[1])).toBe(200);
  });

  it.each([
    [{ '--phone': '02412345' }, 'Expected +233 or 0'],
    [{ '--name': 'E' }, 'Expected 2 to 80 characters'],
    [{ '--code': 'H 205' }, 'Expected up to 20 letters'],
    [{ '--city': 'Lomé' }, 'City "Lomé" does not exist'],
    [{ '--zones': 'Osu,Adum' }, 'Accra has no zone "Adum"'],
  ])('refuses %j and creates nothing', async (overrides, expectedMessage) => {
    const command = runAdminCommand(server, ...buildCreateArguments(overrides));

    await expect(command).rejects.toThrow(expectedMessage);
    expect(await runJsonCommand('list-heroes')).toEqual([]);
  });

  it('refuses a code that differs from another only by case', async () => {
    await createHero(server, { heroCode: 'h-205' });

    const command = runAdminCommand(server, ...buildCreateArguments());

    await expect(command).rejects.toThrow('Another hero has the code H-205');
  });
});

describe('update-hero', () => {
  it('changes only the given fields', async () => {
    await createHero(server, { heroCode: 'H-102', zoneNames: ['Osu'] });

    const hero = await runJsonCommand('update-hero', 'h-102', '--code', 'H-103');

    expect(hero).toMatchObject({
      heroCode: 'H-103',
      fullName: 'Kofi Asante',
      zoneNames: ['Osu'],
      availability: 'available',
      active: true,
    });
  });

  it('removes every zone with an empty --zones', async () => {
    const { heroCode } = await createHero(server, { zoneNames: ['Osu'] });

    const hero = await runJsonCommand('update-hero', heroCode, '--zones', '');

    expect(hero.zoneNames).toEqual([]);
  });

  it('makes a deactivated hero offline', async () => {
    const { heroCode } = await createHero(server);

    const hero = await runJsonCommand('update-hero', heroCode, '--no-active');

    expect(hero).toMatchObject({ active: false, availability: 'offline' });
  });

  it("accepts a reactivated hero's token again", async () => {
    const { heroCode, token } = await createHero(server);
    await runJsonCommand('update-hero', heroCode, '--no-active');

    await runJsonCommand('update-hero', heroCode, '--active');

    expect(await getTokenStatus(token)).toBe(200);
  });

  it('moves a hero to another city and its zones', async () => {
    const { heroCode } = await createHero(server, { zoneNames: ['Osu'] });

    const hero = await runJsonCommand('update-hero', heroCode, '--city=Kumasi', '--zones=Adum');

    expect(hero).toMatchObject({ cityName: 'Kumasi', zoneNames: ['Adum'] });
  });

  it('refuses a change of city without zones', async () => {
    const { heroCode } = await createHero(server);

    const command = runJsonCommand('update-hero', heroCode, '--city=Kumasi');

    await expect(command).rejects.toThrow('requires zones in the new city');
  });

  it('refuses a change of city while the hero has an active batch', async () => {
    const { hero } = await createAssignment(server);

    const command = runJsonCommand('update-hero', hero.heroCode, '--city=Kumasi', '--zones=Adum');

    await expect(command).rejects.toThrow('cannot leave Accra with active batches');
  });

  it('names an unknown code', async () => {
    await expect(runJsonCommand('update-hero', 'H-9')).rejects.toThrow('No hero has the code H-9');
  });
});

describe('reset-hero-token', () => {
  it('replaces the old token', async () => {
    const hero = await createHero(server);

    const { token } = await runJsonCommand('reset-hero-token', hero.heroCode);

    expect(await getTokenStatus(hero.token)).toBe(401);
    expect(await getTokenStatus(token)).toBe(200);
  });
});

describe('list-heroes', () => {
  it('marks a deactivated hero', async () => {
    await createHero(server, { heroCode: 'H-102' });
    await runJsonCommand('update-hero', 'H-102', '--no-active');

    expect(await runAdminCommand(server, 'list-heroes')).toMatch(/H-102 +Kofi Asante.*deactivated/);
  });

  it('filters by city', async () => {
    await createHero(server);
    const { id } = await createHero(server, { cityName: 'Kumasi' });

    expect(await runJsonCommand('list-heroes', '--city', 'Kumasi')).toMatchObject([{ id }]);
  });
});
