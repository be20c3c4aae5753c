import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { AfterUnlock } from './AfterUnlock';
import { Covered } from './Covered';
import { useOverlays, type Layer } from './stack';
import { ToastHost } from './Toast';

/** Draws a layer's open sheets and dialogs above its children. The toast belongs to the app's layer. */
export function OverlayHost({ layer, children }: { layer: Layer; children: ReactNode }): ReactNode {
  const overlays = useOverlays().filter((overlay) => overlay.layer === layer);
  return (
    <>
      <Covered covered={overlays.length > 0}>{children}</Covered>
      {/* Always mounted: it learns of the keyboard only by events, and Android sends none while the keyboard stays up. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={[StyleSheet.absoluteFill, overlays.length > 0 ? styles.open : styles.idle]}
      >
        <View style={styles.room}>
          {overlays.map(({ key, content }, at) => (
            <Covered key={key} covered={at < overlays.length - 1}>
              {layer === 'app' ? <AfterUnlock>{content}</AfterUnlock> : content}
            </Covered>
          ))}
        </View>
      </KeyboardAvoidingView>
      {layer === 'app' && <ToastHost atTop={overlays.length > 0} />}
    </>
  );
}

const styles = StyleSheet.create({ open: { overflow: 'hidden' }, idle: { display: 'none' }, room: { flex: 1 } });
