import type { Command } from 'commander';
import { getCityByName } from '../modules/cities/service.ts';
import {
  createHero,
  resetHeroToken,
  updateHero,
  type HeroWithToken,
} from '../modules/heroes/operator-service.ts';
import { selectHeroes } from '../modules/heroes/queries.ts';
import type { HeroRecord } from '../modules/heroes/schemas.ts';
import { addCommand, printResult, type AdminRuntime, type OutputOptions } from './command.ts';
import { convertToHeroInput, createHeroOptions, type HeroOptions } from './hero-options.ts';
import { formatTable } from './table.ts';

function formatHeroes(heroes: HeroRecord[]): string {
  return formatTable(
    ['CODE', 'NAME', 'PHONE', 'CITY', 'STATUS', 'ACTIVE BATCHES', 'LAST SEEN', 'ZONES'],
    heroes.map((hero) => [
      hero.heroCode,
      hero.fullName,
      hero.phone,
      hero.cityName,
      hero.active ? hero.availability : 'deactivated',
      hero.activeBatchCount,
      hero.lastSeenAt ?? 'never',
      hero.zoneNames.join(', '),
    ]),
  );
}

function formatToken({ id, token }: HeroWithToken): string {
  return `id     ${id}\ntoken  ${token}\nThe token is not stored and cannot be shown again.`;
}

export function addHeroCommands(program: Command, runtime: AdminRuntime): void {
  addCommand(program, 'list-heroes', 'list the heroes by name, including deactivated ones')
    .option('--city <name>', 'only this city')
    .action(async (options: OutputOptions & { city?: string }) => {
      const { pool } = runtime.getContext();
      const city = options.city === undefined ? null : await getCityByName(pool, options.city);
      const heroes = await selectHeroes(pool, { cityId: city?.id });
      printResult(runtime, options, heroes, formatHeroes(heroes));
    });

  const createCommand = addCommand(program, 'create-hero', 'create a hero and print their token');
  for (const option of createHeroOptions()) createCommand.addOption(option.makeOptionMandatory());
  createCommand.action(async (options: OutputOptions & HeroOptions) => {
    const hero = await createHero(runtime.getContext(), convertToHeroInput(options));
    printResult(runtime, options, hero, formatToken(hero));
  });

  const updateCommand = addCommand(program, 'update-hero <code>', 'edit or deactivate a hero');
  for (const option of createHeroOptions()) updateCommand.addOption(option);
  updateCommand
    .option('--active', 'reactivate the hero')
    .option('--no-active', 'hide the hero from vendors and refuse their token')
    .action(async (code: string, options: OutputOptions & HeroOptions & { active?: boolean }) => {
      const changes = { ...convertToHeroInput(options), active: options.active };
      const hero = await updateHero(runtime.getContext(), code, changes);
      printResult(runtime, options, hero, formatHeroes([hero]));
    });

  addCommand(program, 'reset-hero-token <code>', "replace a hero's token, and print it").action(
    async (code: string, options: OutputOptions) => {
      const hero = await resetHeroToken(runtime.getContext(), code);
      printResult(runtime, options, hero, formatToken(hero));
    },
  );
}
