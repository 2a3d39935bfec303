import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';
import { Icon, type IconName } from './Icon';
import { ListItem } from './ListItem';
import { ModalSheet } from './ModalSheet';

export interface SheetAction {
  label: string;
  /** For a disabled action, the reason. */
  description?: string;
  icon?: IconName;
  destructive?: boolean;
  disabled?: boolean;
  /** When defined, the action is one option of a single choice. */
  selected?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  visible: boolean;
  title?: string;
  actions: readonly SheetAction[];
  /** Also called before the `onPress` of the chosen action. */
  onClose: () => void;
}

export function ActionSheet({ visible, title, actions, onClose }: ActionSheetProps): ReactElement {
  return (
    <ModalSheet visible={visible} title={title} onClose={onClose}>
      <View>
        {actions.map((action, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <ListItem
              role={action.selected === undefined ? 'button' : 'radio'}
              aria-checked={action.selected}
              title={action.label}
              subtitle={action.description}
              icon={action.icon}
              destructive={action.destructive}
              disabled={action.disabled}
              trailing={action.selected ? <Icon name="checkmark-circle" color="primary" /> : null}
              onPress={() => {
                onClose();
                action.onPress();
              }}
            />
          </Fragment>
        ))}
      </View>
    </ModalSheet>
  );
}
