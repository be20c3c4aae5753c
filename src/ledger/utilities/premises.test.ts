import { alive } from '../records';
import { selectMeters, selectPremises, selectRegions } from './places';
import { deleteMeter, deletePremises, saveMeter, savePremises } from './premises';
import { deleteRegion, saveTariff } from './tariffs';
import { Phone, POWER, tariff } from './testing/home';

const names = ({ tables }) =>
  [selectRegions, selectPremises, selectMeters].flatMap((select) => select(tables).map(({ name }) => name));

test('premises need a region and a name of their own', () => {
  expect(() => new Phone().run(savePremises({ name: 'elm street', type: 'house', regionId: '' }))).toThrow(
    'name: utilities.nameTaken; regionId: utilities.region.missing',
  );
});

test('what a bill stands on cannot be deleted or relabelled', () => {
  const phone = new Phone();
  phone.bill();
  expect(() => phone.run(deleteMeter('power'))).toThrow('meter.hasBills');
  expect(() => phone.run(deletePremises('flat'))).toThrow('premises.hasBills');
  expect(() => phone.run(deleteRegion('north'))).toThrow('region.inUse');
  expect(() => phone.run(saveMeter({ ...POWER, utility: 'gas' }))).toThrow('kindFixed');
});

test("another phone's reading brings back its deleted meter, premises and region, which can be deleted again", () => {
  const phone = new Phone();
  phone.run(deletePremises('flat'));
  phone.run(deleteRegion('north'));
  expect(names(phone)).toEqual([]);
  phone.merge(new Phone().read('02-28', '1300'));
  expect(names(phone)).toEqual(['North', 'Elm Street', 'Power']);
  phone.run(deletePremises('flat'));
  expect(names(phone)).toEqual([]);
});

test('a region has one tariff for a utility and date, also across phones and after a move', () => {
  const [a, b] = [new Phone(), new Phone()];
  expect(() => a.run(saveTariff(tariff({ id: undefined })))).toThrow('validFrom: utilities.tariff.dayTaken');
  a.run(saveTariff({ ...tariff(), validFrom: '2027-01-01' }));
  a.merge(
    b.run(saveTariff(tariff({ id: undefined, validFrom: '2027-01-01', unitPrice: '0,31415', standingCharge: '' }))),
  );
  expect(alive(a.tables.tariffs)).toMatchObject([{ unitPrice: '0.31415', standingCharge: '0' }]);
});
