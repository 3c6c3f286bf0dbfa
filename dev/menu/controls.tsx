import type { PropsWithChildren } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { palettes } from '@/lib/theme/colors';

export function DevGroup({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.group}>
      <Text style={styles.title}>{title}</Text>
      {children}
    </View>
  );
}

export function DevButton({
  label,
  isOn,
  onPress,
}: {
  label: string;
  isOn?: boolean;
  onPress: () => void;
}) {
  return (
    <Pressable
      role="button"
      aria-selected={isOn}
      onPress={onPress}
      style={[styles.button, isOn && styles.buttonOn]}
    >
      <Text style={styles.label}>{label}</Text>
    </Pressable>
  );
}

const { dark } = palettes;

export const styles = StyleSheet.create({
  strip: { backgroundColor: dark['muted-tint'] },
  panel: { maxHeight: 260, backgroundColor: dark.page },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, padding: 8 },
  title: { width: '100%', fontSize: 12, color: dark['muted-text'] },
  button: {
    height: 28,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: 6,
    backgroundColor: dark['muted-tint'],
  },
  buttonOn: { backgroundColor: dark['accent-fill'] },
  label: { fontSize: 12, textAlign: 'center', color: dark.ink },
});
