import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';

/** A ref for a tab's list, which a tap on the active tab scrolls to the top. */
export const useTabScrollRef = () => {
  const ref = useRef(null);
  useScrollToTop(ref);
  return ref;
};
