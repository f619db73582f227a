import { ScrollView } from 'react-native';
import { getBodyScrollProps } from './bodyScrollProps';

const ScrollBody = ({ ref, isRefreshing, onRefresh, children }) => (
  <ScrollView ref={ref} {...getBodyScrollProps({ isRefreshing, onRefresh })}>
    {children}
  </ScrollView>
);

export default ScrollBody;
