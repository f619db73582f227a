import { colors, statusColors } from '../../theme';
import { joinDetails } from '../../utils/text';
import AppText from '../common/AppText';

const CatalogAge = ({ status: { ageLabel, hasFailed } }) => (
  <AppText
    variant="badge"
    color={hasFailed ? statusColors.warning.onDark : colors.textMuted}
  >
    {joinDetails([hasFailed && 'Offline', ageLabel && `Updated ${ageLabel}`])}
  </AppText>
);

export default CatalogAge;
