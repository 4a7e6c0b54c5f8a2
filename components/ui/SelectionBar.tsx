import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListX from 'lucide-react-native/icons/list-x';
import X from 'lucide-react-native/icons/x';
import { useContext, useLayoutEffect } from 'react';

import { ActionGrid, ActionTile, type ActionTileProps } from './ActionTile';
import { FooterBar } from './FooterBar';
import { HeaderButton, type ScreenHeaderProps } from './ScreenHeader';
import type { Selection } from './useSelection';

/** Spread onto `ScreenHeader` after its own props. The result is empty outside selection mode. */
export function getSelectionHeaderProps(
  selection: Selection,
  eyebrow: string
): Partial<ScreenHeaderProps> {
  if (!selection.isActive) return {};
  return {
    eyebrow,
    title: `${selection.selectedIds.length} selected`,
    leading: <HeaderButton icon={X} label="Cancel selection" onPress={selection.exitSelection} />,
    actions: (
      <HeaderButton
        icon={selection.isAllSelected ? ListX : ListChecks}
        label={selection.isAllSelected ? 'Deselect all' : 'Select all'}
        onPress={selection.toggleAll}
      />
    ),
  };
}

interface SelectionBarProps {
  selection: Selection;
  actions: readonly ActionTileProps[];
}

/** The bulk actions. In selection mode it replaces the tab bar; otherwise it renders nothing. */
export function SelectionBar({ selection: { isActive, selectedIds }, actions }: SelectionBarProps) {
  const navigation = useNavigation();
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;

  useLayoutEffect(() => {
    if (!isActive || !isInTabs) return;
    navigation.setOptions({ tabBarStyle: { display: 'none' } });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [isActive, isInTabs, navigation]);

  if (!isActive) return null;
  return (
    <FooterBar>
      <ActionGrid columnCount={actions.length}>
        {actions.map((action) => (
          <ActionTile
            key={action.label}
            {...action}
            isDisabled={action.isDisabled || selectedIds.length === 0}
          />
        ))}
      </ActionGrid>
    </FooterBar>
  );
}
