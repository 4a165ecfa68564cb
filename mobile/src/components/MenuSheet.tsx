import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { AppIcon, type AppIconName } from './AppIcon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  description?: string;
  icon?: AppIconName;
  /** Makes the item one of a set of exclusive choices. */
  isSelected?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress(): void;
}

interface MenuSheetProps {
  title: string;
  items: readonly MenuItem[];
  /** Also called before the chosen item's `onPress`. */
  onClose(): void;
}

export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactNode {
  return (
    <Sheet title={title} maxWidth={400} onClose={onClose}>
      <View style={styles.items}>
        {items.map(({ isSelected, onPress, ...rowProps }) => (
          <ListRow
            key={rowProps.label}
            {...rowProps}
            role={isSelected === undefined ? 'menuitem' : 'radio'}
            aria-checked={isSelected}
            accessory={isSelected ? <AppIcon name="check" /> : null}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Aligns the rows' content with the sheet's title.
  items: { marginHorizontal: -spacing.lg, marginBottom: -spacing.sm },
});
