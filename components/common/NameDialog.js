import Dialog from './Dialog';
import NameForm from './NameForm';

/** Asks for one line of text. It takes NameForm's props, and a `title`. */
const NameDialog = ({ title, onClose, ...formProps }) => (
  <Dialog title={title} onClose={onClose}>
    <NameForm {...formProps} onClose={onClose} />
  </Dialog>
);

export default NameDialog;
