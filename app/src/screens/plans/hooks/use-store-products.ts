import { useQuery } from '@tanstack/react-query';
import type { StoreProduct } from '../../../services/purchases-service';
import { useServices } from '../../../services/ServicesProvider';
import { useNetworkState } from '../../../session/use-session';

interface StoreProducts {
  products: StoreProduct[];
  isLoading: boolean;
  hasFailed: boolean;
  reload(): void;
}

export function useStoreProducts(): StoreProducts {
  const { purchases } = useServices();
  const { isOnline } = useNetworkState();
  const {
    data: products = [],
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['store-products'],
    queryFn: () => purchases.listProducts(),
    enabled: isOnline,
    retry: false,
  });
  // A store that cannot sell in this region answers with an empty list instead of an error.
  const isEmpty = products.length === 0;
  return {
    products,
    isLoading: isEmpty && isFetching,
    hasFailed: isEmpty && isOnline && !isFetching,
    reload: () => refetch(),
  };
}
