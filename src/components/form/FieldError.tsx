import { useContext, useEffect, useRef, type ReactNode } from 'react';
import { View, type HostInstance } from 'react-native';
import { useAnnounced } from '../../hooks/useAnnounced';
import { Words } from '../Words';
import { Reveal } from './FormScroll';

/** What is wrong with a field. The form scrolls to it as it appears. */
export function FieldError({ text }: { text: string | undefined }): ReactNode {
  const reveal = useContext(Reveal);
  const line = useRef<HostInstance>(null);
  useEffect(() => {
    if (text) reveal?.(line.current);
  }, [text, reveal]);
  useAnnounced(text);
  if (!text) return null;
  return (
    <View ref={line} collapsable={false}>
      <Words variant="caption" tone="danger" role="alert" aria-live="polite" testID="error">
        {text}
      </Words>
    </View>
  );
}
