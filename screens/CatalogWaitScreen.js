import CatalogPlaceholder from '../components/catalog/CatalogPlaceholder';
import ScreenFrame from '../components/common/ScreenFrame';
import ScrollBody from '../components/common/ScrollBody';
import { useCatalogStatus } from '../hooks/useCatalogStatus';

/** The fallback for a screen that cannot be rendered until the catalog has arrived. */
const CatalogWaitScreen = frameProps => (
  <ScreenFrame {...frameProps}>
    <ScrollBody>
      <CatalogPlaceholder status={useCatalogStatus()} />
    </ScrollBody>
  </ScreenFrame>
);

export default CatalogWaitScreen;
