import { useDeferredValue, useMemo, useState } from 'react';
import { pickTextFile } from '../repositories/fileRepository';
import { NO_CHOICES, previewHoursImport } from '../services/hoursImportService';
import { useWorkspace } from './useWorkspace';

/** The pasted or uploaded `source`, { text, name?, error? }, its preview and the editor's `choices`. */
export const useHoursImport = () => {
  const { index } = useWorkspace();
  const [source, setSource] = useState({ text: '' });
  const [choices, setChoices] = useState(NO_CHOICES);
  const text = useDeferredValue(source.text);
  const preview = useMemo(
    () => (text.trim() ? previewHoursImport(index, text, choices) : null),
    [index, text, choices],
  );

  const chooseFile = async () => {
    const file = await pickTextFile();
    if (file) {
      setSource(current => (file.error ? { ...current, ...file } : file));
    }
  };

  const changeText = typedText => {
    setSource({ text: typedText });
    // An answer about dates or times must not carry over to other rows.
    setChoices(({ parkIds }) => ({ ...NO_CHOICES, parkIds }));
  };

  const createAnswerSetter = mapName => (key, answer) =>
    setChoices(current => ({
      ...current,
      [mapName]: new Map(current[mapName]).set(key, answer),
    }));

  return {
    source,
    preview,
    choices,
    chooseFile,
    changeText,
    matchPark: createAnswerSetter('parkIds'),
    chooseTime: createAnswerSetter('times'),
    chooseDateOrder: dateOrder =>
      setChoices(current => ({ ...current, dateOrder })),
  };
};
