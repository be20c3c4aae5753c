import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Disc } from '../../components/Disc';
import { Group } from '../../components/Group';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { useScreenLedger } from '../../hooks/useScreenLedger';
import { useToday } from '../../hooks/useToday';
import { UTILITIES, type Region, type Tariff } from '../../ledger/records';
import { tariffOn, tariffsOf } from '../../ledger/utilities/tariffs';
import { showDay } from '../../services/locale';
import { t } from '../../services/texts';
import { showPrice } from './figures';
import { UTILITY_MARKS } from './marks';
import { openRegionForm } from './RegionForm';
import { openTariffForm } from './TariffForm';

/** A region with its tariffs: by utility, the latest first. */
export function RegionCard({ region }: { region: Region }): ReactNode {
  const tables = { tariffs: useScreenLedger((ledger) => ledger.tariffs) };
  const today = useToday();
  const row = (tariff: Tariff): ReactNode => {
    const { id, utility, currencyCode } = tariff;
    const current = tariffOn(tables, region.id, utility, today) === tariff;
    const facts = [
      t('utilities.tariff.perUnit', { price: showPrice(tariff.unitPrice, currencyCode) }),
      t('utilities.tariff.plusStanding', { price: showPrice(tariff.standingCharge, currencyCode) }),
      t(current ? 'utilities.tariff.current' : 'utilities.tariff.from', { date: showDay(tariff.validFrom) }),
    ];
    return (
      <Row
        key={id}
        leading={<Disc {...UTILITY_MARKS[utility]} size={40} />}
        label={t(`utilities.kinds.${utility}`)}
        detail={facts.join('\n')}
        onPress={() => openTariffForm(tariff)}
        testID={`tariff-${id}`}
      />
    );
  };
  return (
    <Group>
      <Row
        icon="map"
        label={region.name}
        trailing={
          <IconButton
            icon="create-outline"
            tone="muted"
            label={t('utilities.region.editNamed', { name: region.name })}
            onPress={() => openRegionForm(region)}
            testID={`edit-region-${region.id}`}
          />
        }
      />
      {UTILITIES.flatMap((utility) => tariffsOf(tables, region.id, utility)).map(row)}
      <Button
        label={t('utilities.tariff.add')}
        icon="add"
        look="plain"
        onPress={() => openTariffForm({ regionId: region.id })}
        testID={`add-tariff-${region.id}`}
      />
    </Group>
  );
}
