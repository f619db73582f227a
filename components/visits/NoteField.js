import TextField from '../common/TextField';

const NoteField = props => (
  <TextField label="Note" placeholder="Optional" multiline {...props} />
);

export default NoteField;
