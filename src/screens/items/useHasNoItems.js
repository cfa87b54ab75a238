import { useAppStore, useQuery } from '../../hooks';

/** True once the business is known to have no active item. The caller must be an `observer`. */
export function useHasNoItems() {
  const { items } = useAppStore();
  const categories = useQuery(items.categories).data;
  return Boolean(categories?.every(category => category.itemCount === 0));
}
