import type { ReactElement } from 'react';
import { PixelRatio } from 'react-native';
import { FlexWidget, TextWidget, type HexColor } from 'react-native-android-widget';
import { ADD_LINK } from '../services/links';
import { t } from '../services/texts';
import type { Colors } from '../styles/colors';
import { RADIUS, SPACE, TYPE } from '../styles/tokens';
import { BalanceLine, LINE_HEIGHT } from './BalanceLine';
import type { WidgetContent } from './content';

interface Props {
  content: WidgetContent;
  width: number;
  height: number;
  colors: Colors;
}

const BUTTON = 48;
/** Two lines still fit the least height. */
const LARGEST_SCALE = 1.9;
/** The least size in app.json. A launcher may report none at all before it has placed the widget. */
const LEAST = { width: 250, height: 110 };

/** The balances that fit, a count of the rest, and the add button. The library allows no hooks here. */
export function WidgetFace({ content, width, height, colors }: Props): ReactElement {
  const inner = {
    width: Math.max(width, LEAST.width) - 2 * SPACE.l - SPACE.m - BUTTON,
    height: Math.max(height, LEAST.height) - 2 * SPACE.xs,
  };
  const scale = Math.min(PixelRatio.getFontScale(), LARGEST_SCALE);
  const room = Math.floor(inner.height / (LINE_HEIGHT * scale));
  const lines = 'lines' in content ? content.lines : [];
  const shown = lines.length > room ? lines.slice(0, room - 1) : lines;
  const count = lines.length - shown.length;
  const remark = 'message' in content ? content.message : count > 0 && t('widget.more', { count });
  const spoken = [...shown.map(({ name, amount = t('widget.hidden') }) => `${name}, ${amount}`), remark];
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={spoken.filter(Boolean).join('; ')}
      style={{ ...styles.card, backgroundColor: colors.card as HexColor }}
    >
      <FlexWidget style={styles.lines}>
        {shown.map((line, at) => (
          <BalanceLine key={at} line={line} width={inner.width} scale={scale} colors={colors} />
        ))}
        {remark && (
          <TextWidget
            text={remark}
            allowFontScaling={false}
            style={{ fontSize: TYPE.label.fontSize, color: colors.muted as HexColor }}
          />
        )}
      </FlexWidget>
      <FlexWidget
        clickAction="OPEN_URI"
        clickActionData={{ uri: ADD_LINK }}
        accessibilityLabel={t('common.addOperation')}
        style={{ ...styles.button, backgroundColor: colors.accent as HexColor }}
      >
        <TextWidget text="+" allowFontScaling={false} style={{ fontSize: 28, color: colors.onFill as HexColor }} />
      </FlexWidget>
    </FlexWidget>
  );
}

const styles = {
  card: {
    width: 'match_parent',
    height: 'match_parent',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.l,
    borderRadius: RADIUS.panel,
  },
  lines: { flex: 1, width: 0, marginRight: SPACE.m },
  button: { width: BUTTON, height: BUTTON, alignItems: 'center', justifyContent: 'center', borderRadius: BUTTON / 2 },
} as const;
