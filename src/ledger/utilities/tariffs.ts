// Regions and their dated tariffs.
import { derivedId, nextVersion, requireLive, tombstoneOf, type Command } from '../command';
import { currencyRecords, selectReferenceCode } from '../currencies';
import { checkDay, type Day } from '../days';
import type { CurrencyCode } from '../money/iso4217';
import { notNegative, parseDecimal } from '../money/parse';
import { compareText } from '../ordering';
import { alive, type LedgerRecord, type Tables, type Tariff, type Utility } from '../records';
import { checkFields, refuse } from '../refusal';
import { checkOwnName } from './names';
import { selectPremises, selectRegions } from './places';

/** The prices are as typed, and an empty standing charge is zero. */
export type TariffInput = Omit<Tariff, keyof LedgerRecord> & { readonly id?: string };

/** The latest first. */
export function tariffsOf({ tariffs }: Pick<Tables, 'tariffs'>, regionId: string, utility: Utility): Tariff[] {
  return alive(tariffs)
    .filter((tariff) => tariff.regionId === regionId && tariff.utility === utility)
    .sort((a, b) => compareText(b.validFrom + b.updatedAt + b.id, a.validFrom + a.updatedAt + a.id));
}

export function tariffOn(
  tables: Pick<Tables, 'tariffs'>,
  regionId: string,
  utility: Utility,
  day: Day,
): Tariff | undefined {
  return tariffsOf(tables, regionId, utility).find((tariff) => tariff.validFrom <= day);
}

/** What a new tariff starts with: the currency of the region's latest one, else the reference. */
export function usualCurrency(tables: Pick<Tables, 'tariffs' | 'reference'>, regionId: string): CurrencyCode {
  const [latest] = alive(tables.tariffs)
    .filter((tariff) => tariff.regionId === regionId)
    .sort((a, b) => compareText(b.validFrom, a.validFrom));
  return latest?.currencyCode ?? selectReferenceCode(tables);
}

export function saveRegion({ id, name }: { id?: string; name: string }): Command {
  return (ledger, device) => {
    const regions = selectRegions(ledger);
    const checked = checkFields({ name: () => checkOwnName(name, regions, id) });
    return { regions: [{ ...nextVersion(id ? requireLive(regions, id) : undefined, device), ...checked }] };
  };
}

/** With its tariffs. */
export function deleteRegion(id: string): Command {
  return (ledger, device) => {
    const user = selectPremises(ledger).find((premises) => premises.regionId === id);
    if (user) refuse('utilities.region.inUse', { name: user.name });
    return {
      regions: [tombstoneOf(requireLive(selectRegions(ledger), id), device)],
      tariffs: alive(ledger.tariffs).flatMap((tariff) => (tariff.regionId === id ? tombstoneOf(tariff, device) : [])),
    };
  };
}

export function saveTariff(input: TariffInput): Command {
  return (ledger, device) => {
    const { regionId, utility, currencyCode, validFrom } = input;
    requireLive(selectRegions(ledger), regionId);
    const edited = input.id ? requireLive(ledger.tariffs, input.id) : undefined;
    const sameDay = tariffsOf(ledger, regionId, utility).filter((tariff) => tariff.validFrom === validFrom);
    const staying = sameDay.find((tariff) => tariff === edited);
    const checked = checkFields({
      unitPrice: () => notNegative(parseDecimal(input.unitPrice, device.decimalMark)),
      standingCharge: () => notNegative(parseDecimal(input.standingCharge.trim() || '0', device.decimalMark)),
      validFrom: () => (sameDay.length > 0 && !staying ? refuse('utilities.tariff.dayTaken') : checkDay(validFrom)),
    });
    const id = staying?.id ?? derivedId('tariff', regionId, utility, validFrom);
    const stored = ledger.tariffs.find((tariff) => tariff.id === id);
    const tariff: Tariff = { ...nextVersion(stored, device), ...checked, id, regionId, utility, currencyCode };
    return {
      tariffs: edited && edited.id !== id ? [tariff, tombstoneOf(edited, device)] : [tariff],
      currencies: currencyRecords(ledger, currencyCode, device),
    };
  };
}

/** Bills keep the prices that they were made with. */
export function deleteTariff(id: string): Command {
  return (ledger, device) => ({ tariffs: [tombstoneOf(requireLive(ledger.tariffs, id), device)] });
}
