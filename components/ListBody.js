import { FlatList } from 'react-native';
import { layout } from '../theme';
import { getBodyScrollProps } from './bodyScrollProps';

/** As ScrollBody, for a long list: rows are drawn only near the screen. `children` go above them. */
const ListBody = ({ isRefreshing, onRefresh, children, ...listProps }) => (
  <FlatList
    windowSize={5}
    ListHeaderComponent={children ? <>{children}</> : null}
    ListHeaderComponentStyle={layout.stack}
    ListFooterComponentStyle={layout.stack}
    {...getBodyScrollProps({ isRefreshing, onRefresh })}
    {...listProps}
  />
);

export default ListBody;
