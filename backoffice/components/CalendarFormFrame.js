import { StyleSheet, View } from 'react-native';
import FormFrame from '../../components/common/FormFrame';
import { layout, sizes, spacing } from '../../theme';
import { useDesktopWidth } from '../hooks/useDesktopWidth';
import WideSection from './WideSection';

/** A FormFrame whose header, fields and footer start at the left edge of its wider PaintCalendar. */
const CalendarFormFrame = ({ children, ...frameProps }) => {
  const width = useDesktopWidth();
  return (
    <FormFrame contentWidth={width} {...frameProps}>
      <WideSection width={width}>
        <View style={[layout.stack, styles.fields]}>{children}</View>
      </WideSection>
    </FormFrame>
  );
};

const styles = StyleSheet.create({
  fields: { maxWidth: sizes.contentMaxWidth - 2 * spacing.gutter },
});

export default CalendarFormFrame;
