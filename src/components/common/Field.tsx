import { useContext, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { AppText } from './AppText';
import { Notice } from './Notice';
import { ErrorViewsContext } from './useErrorScroll';

interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

function FieldError({ text }: { text: string }) {
  const errorViews = useContext(ErrorViewsContext);
  const viewRef = useRef<View>(null);
  useEffect(() => {
    const view = viewRef.current;
    if (!view) return;
    errorViews?.add(view);
    return () => void errorViews?.delete(view);
  }, [errorViews]);
  return (
    <View ref={viewRef}>
      <Notice kind="error" text={text} />
    </View>
  );
}

/** Places a label and hint above a control, and its error below. */
export function Field({ label, hint, error, children }: FieldProps) {
  return (
    <View style={styles.field}>
      {label !== undefined && (
        <View>
          <AppText variant="label">{label}</AppText>
          {hint !== undefined && (
            <AppText variant="caption" tone="muted">
              {hint}
            </AppText>
          )}
        </View>
      )}
      {children}
      {error !== undefined && <FieldError text={error} />}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACE.sm } });
