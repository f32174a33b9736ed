import { invariant } from 'es-toolkit';
import { createContext, Fragment, use, useCallback, useState, type ReactNode } from 'react';

type ShowMenu = (menu: ReactNode) => void;

const ShowMenuContext = createContext<ShowMenu | null>(null);

/** Holds the menu of a row outside the list, which remounts its rows on rotation and when an item is added. */
export function MenuHost({ children }: { children: ReactNode }): ReactNode {
  const [{ key, menu }, setState] = useState<{ key: number; menu: ReactNode }>({ key: 0, menu: null });
  const showMenu = useCallback<ShowMenu>(
    (nextMenu) => setState((state) => ({ key: state.key + 1, menu: nextMenu })),
    [],
  );
  return (
    <ShowMenuContext value={showMenu}>
      {children}
      <Fragment key={key}>{menu}</Fragment>
    </ShowMenuContext>
  );
}

export function useShowMenu(): ShowMenu {
  const showMenu = use(ShowMenuContext);
  invariant(showMenu, 'useShowMenu() requires a MenuHost ancestor');
  return showMenu;
}
