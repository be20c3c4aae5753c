// Questions and messages as one call each. `Alert` is not used: it draws nothing in a browser and shows above the lock.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Cancelled } from '../../ledger/pace';
import { errorText, t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import type { IconName } from '../Icon';
import { Notice } from '../Notice';
import { Row } from '../Row';
import { Dialog } from './Dialog';
import { Sheet } from './Sheet';
import { present, type Layer } from './stack';

interface Question {
  title: string;
  body?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  layer?: Layer;
}

export async function askToConfirm({
  title,
  body,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  danger,
  layer,
}: Question): Promise<boolean> {
  const answer = await present<true>(
    (close) => (
      <Dialog
        title={title}
        onDismiss={close}
        footer={
          <ButtonRow>
            <Button label={cancelLabel} look="outlined" tone="text" onPress={close} testID="cancel" />
            <Button
              label={confirmLabel}
              tone={danger ? 'danger' : 'accent'}
              onPress={() => close(true)}
              testID="confirm"
            />
          </ButtonRow>
        }
      >
        {body}
      </Dialog>
    ),
    layer,
  );
  return answer ?? false;
}

export interface MenuItem<T> {
  value: T;
  label: string;
  detail?: string;
  icon?: IconName;
  leading?: ReactNode;
  danger?: boolean;
}

/** A sheet of rows. Each row's test id is `menu-<value>`. */
export function askToChoose<T extends string>(title: string, items: readonly MenuItem<T>[]): Promise<T | undefined> {
  return present<T>((close) => (
    <Sheet title={title} onClose={close}>
      <View style={{ marginHorizontal: -SPACE.l }}>
        {items.map(({ value, ...item }) => (
          <Row key={value} {...item} trailing={null} onPress={() => close(value)} testID={`menu-${value}`} />
        ))}
      </View>
    </Sheet>
  ));
}

/** Runs what the user asked for and, where it fails, says why. It gives undefined after a failure or a cancellation. */
export async function reportingFailure<T>(task: () => Promise<T>, layer?: Layer): Promise<T | undefined> {
  try {
    return await task();
  } catch (error) {
    if (error instanceof Cancelled) return undefined;
    return present(
      (close) => (
        <Dialog
          title={t('common.failed')}
          onDismiss={close}
          footer={<Button label={t('common.close')} onPress={close} testID="cancel" />}
        >
          <Notice tone="danger" text={errorText(error)} />
        </Dialog>
      ),
      layer,
    );
  }
}
