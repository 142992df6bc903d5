import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { AppText } from './AppText';
import { Notice } from './Notice';

interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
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
      {error !== undefined && <Notice kind="error" text={error} />}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACE.sm } });
