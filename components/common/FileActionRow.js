import CaptionedRow from './CaptionedRow';
import ListRow from './ListRow';
import Spinner from './Spinner';

const FileActionRow = ({
  action: { isBusy, onPress },
  detail,
  ...rowProps
}) => (
  <CaptionedRow caption={detail}>
    <ListRow onPress={onPress} {...rowProps}>
      {isBusy && <Spinner label="Working" />}
    </ListRow>
  </CaptionedRow>
);

export default FileActionRow;
