import { radii } from '@phone-shop/mobile/ui';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type SwitchProps } from 'react-native';

/** Has the size and shape of the iOS switch, so the preview's rows lay out as on a phone. */
export function FakeSwitch({
  value,
  onValueChange,
  disabled,
  trackColor,
  thumbColor,
  ...props
}: SwitchProps): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-label={props['aria-label']}
      aria-checked={value}
      disabled={disabled}
      onPress={() => void onValueChange?.(!value)}
      style={[
        styles.track,
        {
          backgroundColor: (value ? trackColor?.true : trackColor?.false) ?? undefined,
          opacity: disabled ? 0.5 : 1,
        },
      ]}
    >
      <View
        style={[
          styles.thumb,
          { alignSelf: value ? 'flex-end' : 'flex-start', backgroundColor: thumbColor },
        ]}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  track: { width: 51, padding: 2, borderRadius: radii.pill },
  thumb: { width: 27, height: 27, borderRadius: radii.pill },
});
