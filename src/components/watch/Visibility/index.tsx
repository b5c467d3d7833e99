import {createContext, use, type ReactNode} from 'react';

const VisibilityContext = createContext(true);

interface Props {
  isVisible: boolean;
  children: ReactNode;
}

/** Marks mounted content as hidden, which stops its countdown timers. */
export function Visibility({isVisible, children}: Props) {
  const isParentVisible = useIsVisible();
  return (
    <VisibilityContext value={isVisible && isParentVisible}>
      {children}
    </VisibilityContext>
  );
}

export function useIsVisible(): boolean {
  return use(VisibilityContext);
}
