import { View } from 'react-native';
import AppText from '../common/AppText';
import CatalogAge from './CatalogAge';

/** The reminder that the catalog's data is illustrative, under its age where `status` is given. */
const CatalogNote = ({ status, credit }) => (
  <View accessible>
    {status && <CatalogAge status={status} />}
    <AppText variant="caption">
      Crowds, hours, blockouts and perks are illustrative. Check with the park
      before you go. {credit}
    </AppText>
  </View>
);

export default CatalogNote;
