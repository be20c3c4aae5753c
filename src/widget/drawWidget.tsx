// The widget in both themes. The home screen picks one by the system's theme, whatever the app's is.
import type { WidgetInfo, WidgetRepresentation } from 'react-native-android-widget';
import { DARK, LIGHT } from '../styles/colors';
import type { WidgetContent } from './content';
import { WidgetFace } from './WidgetFace';

export function drawWidget(content: WidgetContent, { width, height }: WidgetInfo): WidgetRepresentation {
  const face = { content, width, height };
  return { light: <WidgetFace {...face} colors={LIGHT} />, dark: <WidgetFace {...face} colors={DARK} /> };
}
