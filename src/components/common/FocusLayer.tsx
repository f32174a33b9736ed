import { createContext, use, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

const IsCoveredContext = createContext(false);

interface FocusLayerProps extends ViewProps {
  ref?: Ref<View>;
  isCovered: boolean;
}

/** While `isCovered`, neither a screen reader nor a hardware keyboard reaches the controls inside. */
export function FocusLayer({ isCovered, ...viewProps }: FocusLayerProps): ReactNode {
  return (
    <IsCoveredContext value={isCovered}>
      {/* Without collapsable={false}, toggling aria-hidden would reparent the native views below. */}
      <View collapsable={false} aria-hidden={isCovered} {...viewProps} />
    </IsCoveredContext>
  );
}

export function useIsCovered(): boolean {
  return use(IsCoveredContext);
}

export function useTabIndex(): -1 | undefined {
  return useIsCovered() ? -1 : undefined;
}
