import { type ReactNode, useState } from 'react';
import { ListRow, type ListRowProps } from './ListRow';
import { MenuSheet } from './MenuSheet';

interface ChoiceRowProps<Value> extends Pick<ListRowProps, 'label' | 'icon'> {
  value: Value;
  options: readonly { value: Value; label: string; description?: string }[];
  onChange(value: Value): void;
}

/** A row that shows the current value of a setting, and opens a menu of its options. */
export function ChoiceRow<Value>({ value, options, onChange, ...rowProps }: ChoiceRowProps<Value>): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const menuItems = options.map(({ value: optionValue, ...labels }) => ({
    ...labels,
    isSelected: optionValue === value,
    onPress: () => onChange(optionValue),
  }));
  return (
    <>
      <ListRow
        {...rowProps}
        value={menuItems.find((item) => item.isSelected)?.label}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && <MenuSheet title={rowProps.label} items={menuItems} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}
