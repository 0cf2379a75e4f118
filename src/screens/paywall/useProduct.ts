import { useCallback, useEffect, useState } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import type { Product } from '../../services/Billing';
import { loadProduct } from '../../store/actions/billingActions';

type ProductState =
  | { status: 'loading' }
  | { status: 'unavailable' }
  | { status: 'loaded'; product: Product };

/** Loads the subscription's price and period from the app store. */
export function useProduct() {
  const store = useAppStore();
  const [productState, setProductState] = useState<ProductState>({
    status: 'loading',
  });

  const reloadProduct = useCallback(() => {
    setProductState({ status: 'loading' });
    loadProduct(store).then(
      product => setProductState({ status: 'loaded', product }),
      () => setProductState({ status: 'unavailable' }),
    );
  }, [store]);

  useEffect(reloadProduct, [reloadProduct]);
  return { productState, reloadProduct };
}
