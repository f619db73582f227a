import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme';
import { FormContext } from './FormContext';
import ScrollBody from './ScrollBody';

const DOCUMENT_POSITION_FOLLOWING = 4;

const sortInDocumentOrder = nodes =>
  [...nodes].sort((first, second) =>
    first.compareDocumentPosition(second) & DOCUMENT_POSITION_FOLLOWING
      ? -1
      : 1,
  );

/** A form's scrolling fields. It scrolls to the first error each time `refusalCount` rises. */
const FormBody = ({ refusalCount, children }) => {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const [registries] = useState(() => {
    const inputs = new Set();
    return {
      inputs,
      invalidFields: new Set(),
      findNextInput: input => {
        const sortedInputs = sortInDocumentOrder(inputs);
        return sortedInputs[sortedInputs.indexOf(input) + 1];
      },
    };
  });

  useEffect(() => {
    const [firstField] = sortInDocumentOrder(registries.invalidFields);
    firstField?.measureLayout(contentRef.current, (_left, top) =>
      scrollRef.current?.scrollTo({ y: top, animated: false }),
    );
  }, [refusalCount, registries]);

  return (
    <ScrollBody ref={scrollRef}>
      <View ref={contentRef} collapsable={false} style={layout.stack}>
        <FormContext value={registries}>{children}</FormContext>
      </View>
    </ScrollBody>
  );
};

export default FormBody;
