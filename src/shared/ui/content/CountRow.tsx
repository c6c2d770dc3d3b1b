import { Badge } from './Badge';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { useFetch, useRefreshOnFocus } from '../../data';

/** A row that opens a list, with the number of items waiting in it. `fetchCount` must be stable. */
export function CountRow({
  fetchCount,
  ...rowProps
}: ListRowProps & { fetchCount: () => Promise<number> }) {
  const { data: count = 0, refresh } = useFetch(fetchCount);
  useRefreshOnFocus(refresh);
  return (
    <ListRow
      {...rowProps}
      trailing={
        <>
          <Badge count={count} />
          <Icon name="chevron-forward" size={18} />
        </>
      }
    />
  );
}
