import { FlatList, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, space } from '../../styles/tokens/spacing';

/** A virtualized list that fills a screen's content column. */
export function ItemList<Item>(props: FlatListProps<Item>) {
  const insets = useSafeAreaInsets();
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      initialNumToRender={15}
      contentContainerStyle={[
        contentColumn,
        {
          flexGrow: 1,
          gap: space.sm,
          paddingTop: space.sm,
          paddingBottom: insets.bottom + space.md,
        },
      ]}
      {...props}
    />
  );
}
