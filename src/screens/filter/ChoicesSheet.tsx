import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '../../components/overlay/Sheet';
import { Words } from '../../components/Words';
import { changeFilter, useFilter } from '../../hooks/useFilter';
import { useLedger } from '../../hooks/useLedger';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import { ChoiceLine } from './ChoiceLine';
import { SELECT_CHOICES, type ListPart } from './choices';
import { PartFooter } from './PartFooter';

/** Several accounts, categories or currencies. Each tick applies at once. */
export function ChoicesSheet({ part, close }: { part: ListPart; close: () => void }): ReactNode {
  const choices = useLedger(SELECT_CHOICES[part]);
  const chosen = useFilter((filter) => filter[part]);
  const choose = (values: readonly string[]): void => changeFilter({ [part]: values });
  return (
    <Sheet
      title={t(`operations.filter.${part}.title`)}
      onClose={close}
      footer={<PartFooter onClear={() => choose([])} close={close} />}
    >
      <View>
        {choices.length === 0 && <Words tone="muted">{t('operations.filter.noAccounts')}</Words>}
        {choices.map((choice, at) => (
          <Fragment key={choice.value}>
            {choice.section !== choices[at - 1]?.section && (
              <Words variant="labelStrong" tone="muted" role="heading" style={styles.section}>
                {choice.section}
              </Words>
            )}
            <ChoiceLine choice={choice} chosen={chosen} onChange={choose} />
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ section: { textTransform: 'uppercase', marginTop: SPACE.s } });
