import { ActivityIndicator } from 'react-native';
import { colors } from '../../theme';
import CaptionedRow from './CaptionedRow';
import ListRow from './ListRow';

const FileActionRow = ({
  action: { isBusy, onPress },
  detail,
  ...rowProps
}) => (
  <CaptionedRow caption={detail}>
    <ListRow onPress={onPress} {...rowProps}>
      {isBusy && <ActivityIndicator color={colors.sage} aria-label="Working" />}
    </ListRow>
  </CaptionedRow>
);

export default FileActionRow;
