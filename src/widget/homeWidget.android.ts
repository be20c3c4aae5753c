// When the widget is drawn: at the system's request, and whenever what it shows has changed.
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetTaskHandlerProps,
} from 'react-native-android-widget';
import { loadLockRecord, lockRecord } from '../services/lock/record';
import { preferences } from '../services/preferences';
import { store } from '../services/store';
import { postDueTemplates } from '../services/templates';
import { widgetContent, type WidgetContent } from './content';
import { drawWidget } from './drawWidget';
import type { HomeWidget } from './homeWidget';

/** As in app.json. */
const WIDGET_NAME = 'Balances';

const contentNow = (): WidgetContent =>
  widgetContent(store.state.getState(), preferences.value.widgetAccountIds, lockRecord.getState());

const isOutdated = (drawn: WidgetContent | undefined): boolean =>
  JSON.stringify(drawn) !== JSON.stringify(contentNow());

async function answer({ widgetAction, widgetInfo, renderWidget }: WidgetTaskHandlerProps): Promise<void> {
  if (widgetAction === 'WIDGET_DELETED') return;
  await Promise.allSettled([store.open(), preferences.load(), loadLockRecord()]);
  // Drawn before posting too, which on a large ledger may outlast the 30 seconds that the task is given.
  const drawn = contentNow();
  renderWidget(drawWidget(drawn, widgetInfo));
  // What cannot be posted stays due, and the app tries again when it opens.
  if (store.state.getState().status === 'ready') await postDueTemplates().catch(() => undefined);
  if (isOutdated(drawn)) renderWidget(drawWidget(contentNow(), widgetInfo));
}

function keepFresh(): () => void {
  let drawn: WidgetContent | undefined;
  const refresh = (): void => {
    if (!isOutdated(drawn)) return;
    drawn = contentNow();
    requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: (size) => drawWidget(contentNow(), size) }).catch(
      () => (drawn = undefined),
    );
  };
  refresh();
  const stops = [store.state.subscribe(refresh), preferences.state.subscribe(refresh), lockRecord.subscribe(refresh)];
  return () => stops.forEach((stop) => stop());
}

export const homeWidget: HomeWidget = { register: () => registerWidgetTaskHandler(answer), keepFresh };
