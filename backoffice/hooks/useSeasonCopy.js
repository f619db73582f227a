import { useNavigation } from '@react-navigation/native';
import { buildSeasonCopy, findNextSeason } from '../services/seasonCopyService';
import { useSaveAction } from './useSaveAction';
import { useWorkspace } from './useWorkspace';

/** Returns `copySeason(event)`, which opens the copy, or the one that someone else made first. */
export const useSeasonCopy = idSuffix => {
  const navigation = useNavigation();
  const { getLatestIndex, saveChanges, showToast } = useWorkspace();
  const runSave = useSaveAction();

  return async event => {
    const isSaved = await runSave(
      saveChanges(buildSeasonCopy(getLatestIndex(), event, idSuffix)),
      'Copied to next season',
    );
    const nextSeason = findNextSeason(getLatestIndex(), event);
    if (nextSeason && !isSaved) {
      showToast({
        message: `${nextSeason.changedBy} already copied this season`,
      });
    }
    if (nextSeason && navigation.isFocused()) {
      navigation.replace('Record', { type: 'events', id: nextSeason.id });
    }
  };
};
