import { useState, type ReactNode } from 'react';

import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';

type Props = {
  header: ReactNode;
  /** The address of an expired session. It cannot be changed, since the local data is that user's. */
  fixedEmail?: string;
  onSignedIn?: () => void;
};

export function SignInFlow({ header, fixedEmail, onSignedIn }: Props) {
  const [email, setEmail] = useState(fixedEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (isCodeSent) {
    return (
      <CodeForm
        header={header}
        email={email}
        onChangeEmail={fixedEmail === undefined ? () => setIsCodeSent(false) : undefined}
        onSignedIn={onSignedIn}
      />
    );
  }
  return (
    <EmailForm
      header={header}
      initialEmail={email}
      isSessionExpired={fixedEmail !== undefined}
      onCodeSent={(sentEmail) => {
        setEmail(sentEmail);
        setIsCodeSent(true);
      }}
    />
  );
}
