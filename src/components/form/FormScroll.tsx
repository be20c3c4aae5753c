// The scrolling body of a form, which keeps a new error, and the field being typed in, in view.
import { createContext, useCallback, useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, TextInput, type HostInstance, type ScrollViewProps } from 'react-native';
import { useKeyboardOpen } from '../../hooks/useKeyboardOpen';

/** Room for the label and control above an error, and for the hint or suggestions beneath a field. */
const ABOVE = 96;
const BENEATH = 56;

/** Scrolls a part of the form into view. Of several that ask at once, the first wins. */
export const Reveal = createContext<((part: HostInstance | null | undefined) => void) | undefined>(undefined);

export function FormScroll(props: Pick<ScrollViewProps, 'contentContainerStyle' | 'children'>): ReactNode {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const view = useRef({ offset: 0, height: 0 });
  const frame = useRef<number>(undefined);
  const reveal = useCallback((part: HostInstance | null | undefined) => {
    frame.current ??= requestAnimationFrame(() => {
      frame.current = undefined;
      const content = scroller.current?.getInnerViewRef();
      if (!content) return;
      part?.measureLayout(content, (_left, top, _width, partHeight) => {
        const { offset, height } = view.current;
        const nearest = Math.max(Math.min(offset, top - ABOVE), top + partHeight + BENEATH - height, 0);
        scroller.current?.scrollTo({ y: Math.min(nearest, top), animated: false });
      });
    });
  }, []);

  // The keyboard shortens this view after the field took the focus, and iOS does not scroll for that.
  const typing = useKeyboardOpen();
  const [height, setHeight] = useState(0);
  useEffect(() => {
    view.current.height = height;
    if (typing) reveal(TextInput.State.currentlyFocusedInput());
  }, [typing, height, reveal]);

  return (
    <Reveal value={reveal}>
      <ScrollView
        {...props}
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          view.current.offset = nativeEvent.contentOffset.y;
        }}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        testID="form-scroll"
      />
    </Reveal>
  );
}
