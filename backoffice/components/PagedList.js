import { useState } from 'react';
import LinkButton from '../../components/common/LinkButton';
import ListCard from '../../components/common/ListCard';
import SectionTitle from '../../components/common/SectionTitle';
import { formatCount } from '../../utils/text';

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 100;

/** A titled list that shows its first rows, and more on request. Draws nothing without `rows`. */
const PagedList = ({ title, color, rows, renderRow }) => {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  return (
    rows.length > 0 && (
      <>
        <SectionTitle
          title={title}
          color={color}
          detail={formatCount(rows.length, 'row')}
        />
        <ListCard>
          {rows.slice(0, visibleCount).map(renderRow)}
          {rows.length > visibleCount && (
            <LinkButton
              label="Show more"
              onPress={() => setVisibleCount(visibleCount + PAGE_ROW_COUNT)}
            />
          )}
        </ListCard>
      </>
    )
  );
};

export default PagedList;
