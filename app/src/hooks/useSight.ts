import { NavigationContext } from '@react-navigation/native';
import { useContext, useMemo } from 'react';

export interface Sight {
  /** False while another screen or tab covers this one. Outside any screen it is true. */
  isInSight(): boolean;
  /** Tells when the screen comes into sight. Returns how to stop. */
  onReturn(listener: () => void): () => void;
}

/** Unlike `useIsFocused`, it does not draw a screen again as the user leaves it. */
export function useSight(): Sight {
  const navigation = useContext(NavigationContext);
  return useMemo(
    () => ({
      isInSight: () => navigation?.isFocused() ?? true,
      onReturn: (listener) => navigation?.addListener('focus', listener) ?? (() => undefined),
    }),
    [navigation],
  );
}
