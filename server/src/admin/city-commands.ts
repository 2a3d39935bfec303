import type { Command } from 'commander';
import type { Point } from '../domain/geo.ts';
import type { TariffFees } from '../modules/cities/schemas.ts';
import { setCity, setTariff } from '../modules/cities/service.ts';
import { addCommand, printResult, type AdminRuntime, type OutputOptions } from './command.ts';
import { parseFeeOption, parsePointOption } from './option-parsers.ts';
import { formatTable } from './table.ts';

interface SetCityOptions extends OutputOptions {
  active?: boolean;
  center?: Point;
}

export function addCityCommands(program: Command, runtime: AdminRuntime): void {
  addCommand(program, 'set-tariff <city>', "set a city's fees; submitted batches keep theirs")
    .requiredOption('--base-fee <cedis>', 'the fixed fee of each stop', parseFeeOption)
    .requiredOption('--per-km-fee <cedis>', 'the fee per billable kilometre', parseFeeOption)
    .requiredOption('--min-fee <cedis>', 'the lowest cost of a stop', parseFeeOption)
    .action(async (cityName: string, options: OutputOptions & TariffFees) => {
      const tariff = await setTariff(runtime.getContext(), cityName, options);
      const fees = [tariff.baseFee, tariff.perKmFee, tariff.minFee].map((fee) => fee.toFixed(2));
      const text = formatTable(['CITY', 'BASE', 'PER KM', 'MINIMUM'], [[cityName, ...fees]]);
      printResult(runtime, options, tariff, text);
    });

  addCommand(program, 'set-city <city>', 'activate or deactivate a city, or move its map centre')
    .option('--active', 'offer the city to vendors')
    .option('--no-active', 'hide the city and refuse new batches in it')
    .option('--center <lat,lng>', 'where the map opens', parsePointOption)
    .action(async (cityName: string, options: SetCityOptions) => {
      const city = await setCity(runtime.getContext(), cityName, options);
      const row = [city.name, city.active, `${city.centerLat},${city.centerLng}`];
      printResult(runtime, options, city, formatTable(['CITY', 'ACTIVE', 'CENTER'], [row]));
    });
}
