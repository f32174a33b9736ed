import { useEffect, useEffectEvent } from 'react';
import { useAppContext } from '@/context/appContext';

/** While `isEnabled`, Android's Back calls `onPress` in place of navigating. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  const { addBackListener } = useAppContext().views;
  const handlePress = useEffectEvent(onPress);

  useEffect(
    () => (isEnabled ? addBackListener(() => handlePress()) : undefined),
    [isEnabled, addBackListener],
  );
}
