import { usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

/** After a client-side navigation, resets the scroll position and the focus, as a page load does. */
export function useNavigationReset(): void {
  const pathname = usePathname();
  const previousPathname = useRef(pathname);

  useEffect(() => {
    if (pathname === previousPathname.current) return;
    previousPathname.current = pathname;
    document.querySelector('main')?.focus({ preventScroll: true });
    window.scrollTo(0, 0);
  }, [pathname]);
}
