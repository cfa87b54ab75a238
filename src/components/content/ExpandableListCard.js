import { useRowLimit } from '../../hooks';
import { ShowMoreButton } from '../controls/ShowMoreButton';
import { ListCard } from './Card';

/** A `ListCard` for up to hundreds of `rows`, of which it renders more on request. */
export function ExpandableListCard({ rows, renderRow }) {
  const rowLimit = useRowLimit(rows);

  return (
    <ListCard>
      {rowLimit.shownRows.map(renderRow)}
      {rowLimit.hiddenCount > 0 && <ShowMoreButton rowLimit={rowLimit} />}
    </ListCard>
  );
}
