// iOS draws its pickers as wheels, in place. This puts one in a sheet with a Done button.
import { useState, type ReactNode } from 'react';
import { t } from '../../services/texts';
import { Button } from '../Button';
import { Sheet } from '../overlay/Sheet';
import { present, type Close } from '../overlay/stack';

interface Wheel<T> {
  title: string;
  initial: T;
  draw: (value: T, onChange: (value: T) => void) => ReactNode;
}

export async function openWheel<T extends string>(wheel: Wheel<T>, onDone: (value: T) => void): Promise<void> {
  const picked = await present<T>((close) => <WheelSheet {...wheel} close={close} />);
  if (picked !== undefined) onDone(picked);
}

function WheelSheet<T extends string>({ title, initial, draw, close }: Wheel<T> & { close: Close<T> }): ReactNode {
  const [value, setValue] = useState(initial);
  return (
    <Sheet
      title={title}
      onClose={close}
      footer={<Button label={t('common.done')} onPress={() => close(value)} testID="confirm" />}
    >
      {draw(value, setValue)}
    </Sheet>
  );
}
