import { useState } from 'react';
import EmptyState from '../../components/common/EmptyState';
import PillButton from '../../components/common/PillButton';
import ScreenFrame from '../../components/common/ScreenFrame';
import ScrollBody from '../../components/common/ScrollBody';
import TextField from '../../components/common/TextField';

const SignInScreen = ({ error, isBusy, onSignIn }) => {
  const [key, setKey] = useState('');
  const submitKey = () => onSignIn(key);
  return (
    <ScreenFrame title="Gateworth back office">
      <ScrollBody>
        <EmptyState
          icon="key-outline"
          title="Keep the catalog current"
          message="Sign in with the key from whoever runs your Gateworth server."
        >
          <TextField
            label="Editor key"
            hint="It is remembered until you close this tab."
            secureTextEntry
            autoFocus
            autoComplete="current-password"
            value={key}
            error={error}
            onChange={setKey}
            onSubmitEditing={submitKey}
          />
          <PillButton label="Sign in" isBusy={isBusy} onPress={submitKey} />
        </EmptyState>
      </ScrollBody>
    </ScreenFrame>
  );
};

export default SignInScreen;
