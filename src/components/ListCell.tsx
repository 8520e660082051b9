import { useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

interface ListCellProps extends ViewProps {
  ref?: Ref<View>;
  index: number;
}

/**
 * A FlashList row that drops a layout event which arrives after the row was removed or moved.
 * FlashList would look up the old index, and throws if the list has become shorter.
 */
export function ListCell({ index, onLayout, ...viewProps }: ListCellProps): ReactElement {
  const currentIndexRef = useRef<number | null>(null);
  useLayoutEffect(() => {
    currentIndexRef.current = index;
    return () => {
      currentIndexRef.current = null;
    };
  }, [index]);
  return (
    <View
      {...viewProps}
      onLayout={(event) => {
        if (currentIndexRef.current === index) onLayout?.(event);
      }}
    />
  );
}
