import { View } from 'react-native';
import { BottomSheet, SheetHeading } from './bottom-sheet';
import { Icon, type IconSource } from './icon';
import { ListRow } from './list-row';

export interface MenuAction {
  label: string;
  description?: string;
  icon: IconSource;
  onSelect: () => void;
}

interface MenuSheetProps {
  title: string;
  actions: readonly MenuAction[];
  isOpen: boolean;
  onClose: () => void;
}

/** A sheet of actions that closes on selection. */
export function MenuSheet({ title, actions, isOpen, onClose }: MenuSheetProps) {
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose}>
      <SheetHeading title={title} />
      <View>
        {actions.map(({ label, description, icon, onSelect }, index) => (
          <ListRow
            key={label}
            title={label}
            subtitle={description}
            leading={<Icon source={icon} />}
            hasDivider={index > 0}
            onPress={() => {
              onClose();
              onSelect();
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
