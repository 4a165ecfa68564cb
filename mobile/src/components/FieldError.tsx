import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

export function FieldError({ message }: { message: string }): ReactNode {
  return (
    <View role="alert" aria-live="polite" style={styles.error}>
      <AppIcon name="alert-circle-outline" size={18} color="danger" />
      <AppText variant="caption" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 6 },
  message: { flex: 1 },
});
