import { useDeferredValue, useMemo, useState } from 'react';
import { pickTextFile } from '../repositories/fileRepository';
import { previewHoursImport } from '../services/hoursImportService';
import { useWorkspace } from './useWorkspace';

/** The pasted or uploaded `source`, { text, name?, error? }, and its preview. */
export const useHoursImport = () => {
  const { index } = useWorkspace();
  const [source, setSource] = useState({ text: '' });
  const [chosenParkIds, setChosenParkIds] = useState(new Map());
  const text = useDeferredValue(source.text);
  const preview = useMemo(
    () => (text.trim() ? previewHoursImport(index, text, chosenParkIds) : null),
    [index, text, chosenParkIds],
  );

  const chooseFile = async () => {
    const file = await pickTextFile();
    if (file) {
      setSource(current => (file.error ? { ...current, ...file } : file));
    }
  };

  return {
    source,
    preview,
    chooseFile,
    changeText: typedText => setSource({ text: typedText }),
    matchPark: (name, parkId) =>
      setChosenParkIds(current => new Map(current).set(name, parkId)),
  };
};
