import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { findHomePrompt } from '../services/backup/promptPresenter';
import { dismissPrompt, updateSettings } from '../store/commitThunks';
import { selectViewContext } from '../store/contexts';
import { setDeviceBackupEnabled } from '../store/deviceBackupThunks';
import { selectHasFoundDeviceBackup, selectRecords } from '../store/selectors';
import { useAction } from './useAction';
import { useFileActions } from './useFileActions';

/** Home's one prompt as PromptCard's props, or null. */
export const useHomePrompt = () => {
  const navigation = useNavigation();
  const runAction = useAction();
  const { backUp, restoreDeviceBackup } = useFileActions();
  const hasFoundDeviceBackup = useSelector(selectHasFoundDeviceBackup);
  const prompt = findHomePrompt(
    useSelector(selectViewContext),
    useSelector(selectRecords),
    hasFoundDeviceBackup,
  );
  if (!prompt) {
    return null;
  }

  const createButton = (label, thunk, onDone) => ({
    label,
    onPress: () => runAction(thunk, onDone),
  });
  const dismissal = dismissPrompt(prompt.id);
  const restoreButton = { label: 'Restore my passes', ...restoreDeviceBackup };
  const buttonsByKind = {
    foundBackup: [createButton('Not now', dismissal), restoreButton],
    damage: [createButton('Got it', dismissal)],
    backupQuestion: [
      createButton('No', setDeviceBackupEnabled(false)),
      createButton('Yes', setDeviceBackupEnabled(true)),
      ...(hasFoundDeviceBackup ? [restoreButton] : []),
    ],
    recap: [
      createButton('Not now', dismissal),
      createButton('Recap', dismissal, () =>
        navigation.navigate('Recap', { passId: prompt.passId }),
      ),
    ],
    backupSuggestion: [
      createButton('Not now', updateSettings({ unbackedRecordCount: 0 })),
      { label: 'Back up', ...backUp },
    ],
  };
  return { prompt, buttons: buttonsByKind[prompt.kind] };
};
