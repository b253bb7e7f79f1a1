import { useEffect, useState } from 'react';
import { useServices } from '../app/useServices';

export type StorePrice =
  | { status: 'loading' }
  | { status: 'unavailable' }
  | { status: 'loaded'; text: string };

/** Reloads on every return to the foreground, since connectivity may have changed. */
export function useStorePrice(): StorePrice {
  const { purchase, appLifecycle } = useServices();
  const [price, setPrice] = useState<StorePrice>({ status: 'loading' });
  useEffect(() => {
    const loadPrice = (): Promise<void> =>
      purchase.getLocalizedPrice().then(
        text => setPrice({ status: 'loaded', text }),
        () =>
          setPrice(current =>
            current.status === 'loaded' ? current : { status: 'unavailable' },
          ),
      );
    void loadPrice();
    return appLifecycle.addForegroundListener(
      isForeground => isForeground && loadPrice(),
    );
  }, [purchase, appLifecycle]);
  return price;
}
