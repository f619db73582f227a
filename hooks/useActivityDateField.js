import { useSelector } from 'react-redux';
import { addDays } from '../functions/contract/calendarDates';
import { selectToday } from '../store/selectors';
import { useAdapters } from './useAdapters';

/** The props that the logging forms' date field shares. */
export const useActivityDateField = () => {
  const today = useSelector(selectToday);
  return {
    DateInput: useAdapters().DateInput,
    label: 'Date',
    shortcuts: [
      { label: 'Today', date: today },
      { label: 'Yesterday', date: addDays(today, -1) },
    ],
  };
};
