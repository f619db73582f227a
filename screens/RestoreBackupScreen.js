import { useState } from 'react';
import { useSelector } from 'react-redux';
import AppText from '../components/common/AppText';
import Card from '../components/common/Card';
import FigureRow from '../components/common/FigureRow';
import ListCard from '../components/common/ListCard';
import ListRow from '../components/common/ListRow';
import Notice from '../components/common/Notice';
import PillButton from '../components/common/PillButton';
import ScreenFrame from '../components/common/ScreenFrame';
import ScrollBody from '../components/common/ScrollBody';
import SectionTitle from '../components/common/SectionTitle';
import { useFileCommit } from '../hooks/useFileCommit';
import { usePickedFile } from '../hooks/usePickedFile';
import { mergeBackup } from '../services/backup/restoreService';
import { listWritablePasses } from '../services/passes/subscriptionService';
import { formatTerm } from '../services/passes/termService';
import { getRecoveredCents } from '../services/payback/paybackService';
import {
  countEntries,
  getPassName,
  listPasses,
} from '../services/records/ledgerService';
import { restoreBackup } from '../store/backupThunks';
import { selectContext } from '../store/selectors';
import { colors } from '../theme';
import { listUnique } from '../utils/collections';
import { formatTimestamp } from '../utils/dateFormats';
import { formatMoney, groupDigits } from '../utils/money';
import { formatCount, formatList, joinDetails } from '../utils/text';

const RestoreBackupScreen = ({ navigation }) => {
  const backup = usePickedFile();
  const { ledgers, isPro } = useSelector(selectContext);
  const { isSaving, commitFile } = useFileCommit();
  const [merge] = useState(() => mergeBackup(ledgers, backup));
  const writablePasses = listWritablePasses({ ledgers: merge.ledgers, isPro });
  const lockedNames = listUnique(
    listPasses(merge.ledgers)
      .filter(pass => !writablePasses.includes(pass))
      .map(getPassName),
  );

  return (
    <ScreenFrame
      title="Restore backup"
      onBack={navigation.goBack}
      footer={
        <PillButton
          label="Restore"
          isBusy={isSaving}
          disabled={!merge.hasChanges}
          onPress={() => commitFile(restoreBackup(backup), 'Backup restored')}
        />
      }
    >
      <ScrollBody>
        <Card color={colors.greenPanel}>
          <AppText variant="cardTitle">
            Backup from {formatTimestamp(backup.createdAt)}
          </AppText>
          <FigureRow
            figures={[
              { label: 'Passes to add', value: merge.addedPassCount },
              {
                label: 'Entries to add',
                value: groupDigits(merge.addedEntryCount),
              },
            ]}
          />
          <AppText>
            {merge.hasChanges
              ? 'Nothing on this phone is removed or replaced.'
              : 'This backup has nothing to add to this phone.'}
          </AppText>
        </Card>
        {merge.conflictCount > 0 && (
          <Notice
            tone="warning"
            message={`${formatCount(merge.conflictCount, 'entry', 'entries')} will be left out, because a pass’s dates or a night has since changed on this phone.`}
          />
        )}
        {lockedNames.length > 0 && (
          <Notice
            message={`Every pass comes back. On the free plan only the oldest annual pass takes new logs, so ${formatList(lockedNames)} will be read-only.`}
          />
        )}
        <SectionTitle title="In this file" />
        <ListCard>
          {backup.ledgers.length === 0 && <AppText>No passes.</AppText>}
          {backup.ledgers.map(ledger => (
            <ListRow
              key={ledger.pass.id}
              title={getPassName(ledger.pass)}
              detail={joinDetails([
                formatTerm(ledger.pass),
                formatCount(countEntries(ledger), 'entry', 'entries'),
              ])}
            >
              <AppText variant="label">
                {formatMoney(getRecoveredCents(ledger))}
              </AppText>
            </ListRow>
          ))}
        </ListCard>
      </ScrollBody>
    </ScreenFrame>
  );
};

export default RestoreBackupScreen;
