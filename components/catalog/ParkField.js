import ChipField from '../common/ChipField';
import ParkGlyph from './ParkGlyph';

/** `options` are { value, label, park }. */
const ParkField = ({ options, ...fieldProps }) => (
  <ChipField
    options={options.map(option => ({
      ...option,
      artwork: <ParkGlyph park={option.park} size={28} />,
    }))}
    {...fieldProps}
  />
);

export default ParkField;
