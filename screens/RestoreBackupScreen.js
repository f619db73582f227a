import { useMemo, useState } from 'react';
import { useStore } from 'react-redux';
import DifferenceCard from '../components/backup/DifferenceCard';
import HolderMatcher from '../components/backup/HolderMatcher';
import AppText from '../components/common/AppText';
import ButtonRow from '../components/common/ButtonRow';
import Card from '../components/common/Card';
import FigureRow from '../components/common/FigureRow';
import ListBody from '../components/common/ListBody';
import ListCard from '../components/common/ListCard';
import ListRow from '../components/common/ListRow';
import Notice from '../components/common/Notice';
import PillButton from '../components/common/PillButton';
import ScreenFrame from '../components/common/ScreenFrame';
import SectionTitle from '../components/common/SectionTitle';
import SwitchRow from '../components/common/SwitchRow';
import { useFileCommit } from '../hooks/useFileCommit';
import { usePickedFile } from '../hooks/usePickedFile';
import {
  describeDifference,
  describeHolderMatches,
  describeRestore,
  formatDamagedRecords,
} from '../services/backup/restorePresenter';
import {
  DEFAULT_RESTORE_CHOICES,
  mergeBackup,
} from '../services/backup/restoreService';
import { formatPassTitle } from '../services/passes/passPresenter';
import { formatTerm } from '../services/passes/termService';
import { getRecoveredCents } from '../services/payback/paybackService';
import { listPasses } from '../services/records/ledgerService';
import { countLoggedRecords } from '../services/records/limitService';
import { restoreBackup } from '../store/backupThunks';
import { selectViewContext } from '../store/contexts';
import { colors } from '../theme';
import { toggleItem } from '../utils/collections';
import { formatTimestamp } from '../utils/dateFormats';
import { formatMoney, groupDigits } from '../utils/money';
import { formatCount, joinDetails } from '../utils/text';

const RestoreBackupScreen = ({ navigation }) => {
  const backup = usePickedFile();
  const store = useStore();
  const [context] = useState(() => selectViewContext(store.getState()));
  const { isSaving, commitFile } = useFileCommit();
  const [choices, setChoices] = useState(DEFAULT_RESTORE_CHOICES);
  const merge = useMemo(
    () => mergeBackup(context, backup, choices),
    [context, backup, choices],
  );
  const { matches, differences } = merge;
  const preview = describeRestore(context, merge);

  const holderMatches = describeHolderMatches(context, backup, merge);

  const chooseHolder = (fileId, phoneId) =>
    setChoices({
      ...choices,
      holderIds: { ...choices.holderIds, [fileId]: phoneId },
    });

  const chooseSide = (chosenDifferences, side) =>
    setChoices({
      ...choices,
      sides: {
        ...choices.sides,
        ...Object.fromEntries(
          chosenDifferences.map(({ fileRecord }) => [fileRecord.id, side]),
        ),
      },
    });

  const renderMatch = ({ phonePass, filePass }) => (
    <SwitchRow
      key={filePass.id}
      icon="git-merge-outline"
      label={`Same pass: ${formatPassTitle(context, phonePass)}`}
      detail="It is on this phone and in the backup. Turn this off to keep them apart."
      isOn={!choices.separatedPassIds.includes(filePass.id)}
      onChange={isJoined =>
        setChoices({
          ...choices,
          separatedPassIds: toggleItem(
            choices.separatedPassIds,
            filePass.id,
            !isJoined,
          ),
        })
      }
    />
  );

  const fileContents = (
    <>
      <SectionTitle title="In this file" />
      <ListCard>
        {listPasses(backup.ledgers).length === 0 && (
          <AppText>No passes.</AppText>
        )}
        {Object.values(backup.ledgers).map(ledger => (
          <ListRow
            key={ledger.pass.id}
            title={formatPassTitle(backup, ledger.pass)}
            detail={joinDetails([
              formatTerm(ledger.pass),
              formatCount(countLoggedRecords(ledger), 'entry', 'entries'),
            ])}
          >
            <AppText variant="label">
              {formatMoney(getRecoveredCents(ledger))}
            </AppText>
          </ListRow>
        ))}
      </ListCard>
    </>
  );

  return (
    <ScreenFrame
      title="Restore backup"
      onBack={navigation.goBack}
      footer={
        <PillButton
          label="Restore"
          isBusy={isSaving}
          disabled={!preview.hasChanges}
          onPress={() =>
            commitFile(restoreBackup(backup, choices), 'Backup restored')
          }
        />
      }
    >
      <ListBody
        data={differences}
        initialNumToRender={3}
        keyExtractor={({ fileRecord }) => fileRecord.id}
        renderItem={({ item }) => (
          <DifferenceCard
            difference={describeDifference(preview.mergedContext, item)}
            onChoose={side => chooseSide([item], side)}
          />
        )}
        ListFooterComponent={fileContents}
      >
        <Card color={colors.greenPanel}>
          <AppText variant="cardTitle">
            Backup from {formatTimestamp(backup.createdAt)}
          </AppText>
          <FigureRow
            figures={[
              { label: 'Passes to add', value: preview.addedPassCount },
              {
                label: 'Entries to add',
                value: groupDigits(preview.addedRecordCount),
              },
            ]}
          />
          <AppText>
            {preview.hasChanges || differences.length > 0
              ? 'Nothing on this phone is removed.'
              : 'This backup has nothing to add to this phone.'}
          </AppText>
        </Card>
        {holderMatches && (
          <HolderMatcher {...holderMatches} onChange={chooseHolder} />
        )}
        {matches.length > 0 && <ListCard>{matches.map(renderMatch)}</ListCard>}
        {backup.damagedRecords.length > 0 && (
          <Notice
            tone="warning"
            message={`Damaged, and left in the file: ${formatDamagedRecords(backup.damagedRecords)}.`}
          />
        )}
        {preview.sentences.map(sentence => (
          <Notice key={sentence} message={sentence} />
        ))}
        {preview.lockedNames ? (
          <Notice
            message={`Every pass comes back. The free plan logs on one annual pass, so ${preview.lockedNames} will be read-only until you get or restore Pro.`}
          />
        ) : null}
        {differences.length > 0 && (
          <SectionTitle
            title="What differs"
            detail={formatCount(differences.length, 'choice')}
          />
        )}
        {differences.length > 1 && (
          <ButtonRow>
            <PillButton
              label="Keep all"
              variant="secondary"
              onPress={() => chooseSide(differences, 'phone')}
            />
            <PillButton
              label="Replace all"
              variant="secondary"
              onPress={() => chooseSide(differences, 'file')}
            />
          </ButtonRow>
        )}
      </ListBody>
    </ScreenFrame>
  );
};

export default RestoreBackupScreen;
