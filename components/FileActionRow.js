import { ActivityIndicator } from 'react-native';
import { colors } from '../theme';
import ListRow from './ListRow';

const FileActionRow = ({ action: { isBusy, onPress }, ...rowProps }) => (
  <ListRow onPress={onPress} {...rowProps}>
    {isBusy && <ActivityIndicator color={colors.sage} aria-label="Working" />}
  </ListRow>
);

export default FileActionRow;
