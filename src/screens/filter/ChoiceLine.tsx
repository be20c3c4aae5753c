import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Disc } from '../../components/Disc';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Touch } from '../../components/Touch';
import { SPACE } from '../../styles/tokens';
import type { Choice } from './choices';

interface Props {
  choice: Choice;
  chosen: readonly string[];
  onChange: (chosen: readonly string[]) => void;
}

/** A row with a tick box. A chosen parent ticks its children. */
export function ChoiceLine({ choice: { value, label, detail, disc, parent }, chosen, onChange }: Props): ReactNode {
  const implied = parent !== undefined && chosen.includes(parent);
  const ticked = implied || chosen.includes(value);
  return (
    <Touch
      role="checkbox"
      label={[label, detail]}
      aria-checked={ticked}
      disabled={implied}
      onPress={() => onChange(ticked ? chosen.filter((each) => each !== value) : [...chosen, value])}
      testID={`filter-choice-${value}`}
      style={[styles.line, parent !== undefined && styles.child]}
    >
      <Row
        label={label}
        detail={detail}
        leading={disc && <Disc {...disc} size={32} />}
        trailing={<Icon name={ticked ? 'checkbox' : 'square-outline'} tone={ticked ? 'accent' : 'muted'} />}
      />
    </Touch>
  );
}

const styles = StyleSheet.create({
  line: { marginHorizontal: -SPACE.l },
  child: { paddingStart: SPACE.xxl },
});
