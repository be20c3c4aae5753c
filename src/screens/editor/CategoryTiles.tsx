import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/form/FieldError';
import { SelectTrigger } from '../../components/form/SelectTrigger';
import { Icon } from '../../components/Icon';
import { Words } from '../../components/Words';
import { themed } from '../../context/Palette';
import { useLedger } from '../../hooks/useLedger';
import { useSteady } from '../../hooks/useSteady';
import { rankCategories } from '../../ledger/entry/habits';
import type { CategoryKind, Operation } from '../../ledger/records';
import { currentLedger } from '../../services/store';
import { t } from '../../services/texts';
import { RADIUS, SIZE, SPACE } from '../../styles/tokens';
import { addCommonSet } from '../categories/addCommonSet';
import { CategoryTile } from './CategoryTile';
import type { EntryForm } from './entryForm';
import { useCategoryChoice } from './useCategoryChoice';

interface Props {
  form: EntryForm;
  kind: CategoryKind;
  recent: readonly Operation[];
}

const SHOWN = 8;

/** The eight likeliest categories, one tap each, beside the picker of them all. */
export function CategoryTiles({ form: { values, errors, change }, kind, recent }: Props): ReactNode {
  const styles = useStyles();
  const categories = useLedger((ledger) => ledger.categories);
  const ranked = useMemo(() => rankCategories({ categories }, recent, kind), [categories, recent, kind]);
  const choose = useSteady((categoryId: string) => change({ categoryId }));
  const choice = useCategoryChoice(kind, values.categoryId, choose);
  const columns = useWindowDimensions().fontScale > 1.4 ? 2 : 4;
  const rare = ranked.slice(SHOWN).filter(({ id }) => id === choice.value);
  const shown = [...ranked.slice(0, SHOWN - rare.length), ...rare];
  const create = choice.options[choice.options.length - 1];
  const startWithCommonSet = async (): Promise<void> => {
    await addCommonSet();
    change({ categoryId: rankCategories(currentLedger(), recent, kind)[0]?.id ?? '' });
  };

  return (
    <View>
      {shown.length === 0 && create ? (
        <View style={styles.offers}>
          <Button
            label={t('categories.addCommon')}
            look="outlined"
            icon="sparkles-outline"
            onPress={startWithCommonSet}
            testID="add-common-categories"
          />
          <Button
            label={create.label}
            look="outlined"
            icon="add"
            onPress={() => choice.onChange(create.value)}
            testID="category-create"
          />
        </View>
      ) : (
        <View style={styles.line}>
          <View role="radiogroup" aria-label={t('common.category')} style={styles.grid}>
            {shown.map((category) => (
              <CategoryTile
                key={category.id}
                category={category}
                columns={columns}
                chosen={category.id === choice.value}
                onPress={choose}
              />
            ))}
          </View>
          <SelectTrigger label={t('common.category')} {...choice} testID="category">
            <View style={[styles.all, shown.length > columns && styles.tall]}>
              <Icon name="grid-outline" size={20} tone="muted" />
              <Words variant="caption">{t('editor.allCategories')}</Words>
            </View>
          </SelectTrigger>
        </View>
      )}
      <FieldError text={errors.categoryId} />
    </View>
  );
}

const useStyles = themed((colors) => ({
  offers: { gap: SPACE.xs },
  line: { flexDirection: 'row', margin: -2 },
  grid: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  all: {
    margin: 2,
    minWidth: SIZE.touch - 4,
    minHeight: SIZE.touch + 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.well,
  },
  tall: { minHeight: 2 * SIZE.touch + 8 },
}));
