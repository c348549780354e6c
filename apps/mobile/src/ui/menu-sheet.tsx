import CheckIcon from 'lucide-react-native/icons/check';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useServices, type BottomSheetHandle } from '../services';
import { RowGroup } from './card';
import { Icon, IconCircle, type IconComponent } from './icon';
import { ListRow } from './list-row';
import { Text } from './text';
import { useTheme } from './theme';
import { spacing, tones } from './tokens';

export interface MenuItem {
  label: string;
  icon: IconComponent;
  /** Runs after the sheet has closed, so it may present an alert or another sheet. */
  onSelect: () => unknown;
  description?: string;
  /** Disables the item and is shown below its label. */
  disabledReason?: string;
  isSelected?: boolean;
  isDestructive?: boolean;
}

function MenuRow({ item, onPress }: { item: MenuItem; onPress: () => void }): ReactNode {
  if (item.disabledReason) {
    return (
      <ListRow
        aria-disabled
        title={item.label}
        titleColor="textMuted"
        subtitle={item.disabledReason}
        leading={<IconCircle icon={item.icon} />}
      />
    );
  }
  return (
    <ListRow
      aria-selected={item.isSelected}
      title={item.label}
      titleColor={item.isDestructive ? tones.danger.foreground : 'text'}
      subtitle={item.description}
      leading={<IconCircle icon={item.icon} tone={item.isDestructive ? 'danger' : 'accent'} />}
      trailing={item.isSelected && <Icon icon={CheckIcon} color="accent" />}
      onPress={onPress}
    />
  );
}

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  onClose: () => void;
}

/** A native bottom sheet of actions or choices. It is open while it is mounted. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactNode {
  const { BottomSheet } = useServices();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const sheetRef = useRef<BottomSheetHandle>(null);
  const selectedItem = useRef<MenuItem>(null);

  function selectItem(item: MenuItem): void {
    selectedItem.current = item;
    sheetRef.current?.close();
  }

  function handleClose(): void {
    onClose();
    selectedItem.current?.onSelect();
  }

  return (
    <BottomSheet ref={sheetRef} backgroundColor={colors.background} onClose={handleClose}>
      <ScrollView
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        style={{ maxHeight: height * 0.75 }}
        contentContainerStyle={styles.content}
      >
        <Text role="heading" variant="headline" align="center">
          {title}
        </Text>
        <RowGroup>
          {items.map((item, index) => (
            <MenuRow key={index} item={item} onPress={() => selectItem(item)} />
          ))}
        </RowGroup>
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
});
