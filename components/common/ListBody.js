import { Children } from 'react';
import { FlatList } from 'react-native';
import { layout } from '../../theme';
import { getBodyScrollProps } from './bodyScrollProps';

/** As ScrollBody, for a long list: rows are rendered only near the screen. `children` go above them. */
const ListBody = ({ isRefreshing, onRefresh, children, ...listProps }) => (
  <FlatList
    strictMode
    windowSize={5}
    ListHeaderComponent={
      Children.toArray(children).length > 0 ? <>{children}</> : null
    }
    ListHeaderComponentStyle={layout.stack}
    ListFooterComponentStyle={layout.stack}
    {...getBodyScrollProps({ isRefreshing, onRefresh })}
    {...listProps}
  />
);

export default ListBody;
