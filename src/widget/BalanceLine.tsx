import type { ReactElement } from 'react';
import { FlexWidget, TextWidget, type HexColor } from 'react-native-android-widget';
import { readableShade, type Colors } from '../styles/colors';
import { SPACE, TYPE } from '../styles/tokens';
import type { WidgetLine } from './content';

interface Props {
  line: WidgetLine;
  width: number;
  /** The system's text size, applied here because a picture cannot wrap or scroll. */
  scale: number;
  colors: Colors;
}

export const LINE_HEIGHT = 26;
const DOT = 8;
const LEAST_NAME_WIDTH = 48;
/** Of the font size; no digit of the system font is wider. */
const CHARACTER_WIDTH = 0.62;

/** A long name is cut, and a long amount is set smaller. */
export function BalanceLine({ line: { name, color, amount = '••••' }, width, scale, colors }: Props): ReactElement {
  const ink = colors.text as HexColor;
  const fitting = Math.floor((width - LEAST_NAME_WIDTH) / (amount.length * CHARACTER_WIDTH));
  const backgroundColor = readableShade(colors, color) as HexColor;
  return (
    <FlexWidget
      style={{ width: 'match_parent', height: LINE_HEIGHT * scale, flexDirection: 'row', alignItems: 'center' }}
    >
      <FlexWidget style={{ width: DOT, height: DOT, borderRadius: DOT / 2, backgroundColor }} />
      <FlexWidget style={{ flex: 1, width: 0, marginHorizontal: SPACE.s }}>
        <TextWidget
          text={name}
          maxLines={1}
          truncate="END"
          allowFontScaling={false}
          style={{ fontSize: TYPE.label.fontSize * scale, color: ink }}
        />
      </FlexWidget>
      <TextWidget
        text={amount}
        allowFontScaling={false}
        style={{ fontSize: Math.min(TYPE.figure.fontSize * scale, fitting), fontWeight: '600', color: ink }}
      />
    </FlexWidget>
  );
}
