// Adding, editing and deleting premises and their meters.
import { nextVersion, requireLive, tombstoneOf, type Change, type Command, type Device } from '../command';
import { alive, type Meter, type MeterUnit, type Premises, type Utility } from '../records';
import { checkFields, refuse } from '../refusal';
import { billedSpans } from './billed';
import { checkOwnName } from './names';
import { billsOf, metersOf, selectMeters, selectPremises, selectRegions, type UtilityTables } from './places';

export type PremisesInput = Pick<Premises, 'name' | 'type' | 'regionId'> & { readonly id?: string };
export type MeterInput = Pick<Meter, 'premisesId' | 'utility' | 'name' | 'unit'> & { readonly id?: string };

/** The usual unit first. */
export const UNITS_OF: Readonly<Record<Utility, readonly [MeterUnit, ...MeterUnit[]]>> = {
  electricity: ['kWh'],
  water: ['m3'],
  gas: ['m3', 'kWh'],
};

export function savePremises({ id, name, type, regionId }: PremisesInput): Command {
  return (ledger, device) => {
    const previous = id ? requireLive(selectPremises(ledger), id) : undefined;
    const checked = checkFields({
      name: () => checkOwnName(name, selectPremises(ledger), id),
      regionId: () =>
        selectRegions(ledger).find((each) => each.id === regionId)?.id ?? refuse('utilities.region.missing'),
    });
    return { premises: [{ ...nextVersion(previous, device), ...checked, type }] };
  };
}

function hasBill(tables: UtilityTables, meter: Meter): boolean {
  return billedSpans(tables, meter).some((span) => span.billId);
}

export function saveMeter({ id, premisesId, utility, name, unit }: MeterInput): Command {
  return (ledger, device) => {
    requireLive(selectPremises(ledger), premisesId);
    const previous = id ? requireLive(selectMeters(ledger), id) : undefined;
    const checked = checkFields({
      name: () => checkOwnName(name, metersOf(ledger, premisesId), id),
      utility: () =>
        previous && (previous.utility !== utility || previous.unit !== unit) && hasBill(ledger, previous)
          ? refuse('utilities.meter.kindFixed')
          : utility,
    });
    return { meters: [{ ...nextVersion(previous, device), ...checked, premisesId, unit }] };
  };
}

function removal(tables: UtilityTables, meters: readonly Meter[], device: Device): Change {
  const readings = alive(tables.readings).filter(({ meterId }) => meters.some(({ id }) => id === meterId));
  return {
    meters: meters.map((meter) => tombstoneOf(meter, device)),
    readings: readings.map((reading) => tombstoneOf(reading, device)),
  };
}

/** With its readings. */
export function deleteMeter(id: string): Command {
  return (ledger, device) => {
    const meter = requireLive(selectMeters(ledger), id);
    return hasBill(ledger, meter) ? refuse('utilities.meter.hasBills') : removal(ledger, [meter], device);
  };
}

/** With their meters and readings. */
export function deletePremises(id: string): Command {
  return (ledger, device) => {
    const premises = requireLive(selectPremises(ledger), id);
    if (billsOf(ledger, id).length > 0) refuse('utilities.premises.hasBills');
    return { ...removal(ledger, metersOf(ledger, id), device), premises: [tombstoneOf(premises, device)] };
  };
}
