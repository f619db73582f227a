import { statusColors } from '../../theme';
import Card from '../common/Card';
import ListRow from '../common/ListRow';

const TONE_ICONS = { error: 'alert-circle-outline', warning: 'create-outline' };

/** Why some rows are left out (`tone` 'error') or what was changed in them ('warning'). */
const RowMessage = ({ tone, title, detail }) => (
  <Card>
    <ListRow
      icon={TONE_ICONS[tone]}
      iconColor={statusColors[tone].onDark}
      title={title}
      detail={detail}
    />
  </Card>
);

export default RowMessage;
