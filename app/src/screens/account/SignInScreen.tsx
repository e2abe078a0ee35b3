import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { CodeStep } from '../../components/account/CodeStep';
import { EmailStep } from '../../components/account/EmailStep';
import type { SentCode } from '../../hooks/sign-in';
import { createQueryClient } from '../../lib/queries';

export function SignInScreen(): ReactElement {
  const [queries] = useState(createQueryClient);
  const [{ email, sent }, setStep] = useState<{ email: string; sent?: SentCode }>({ email: '' });
  return (
    <QueryClientProvider client={queries}>
      {sent ? (
        <CodeStep sent={sent} onChangeAddress={() => setStep({ email })} />
      ) : (
        <EmailStep initialEmail={email} onSent={(code) => setStep({ email: code.email, sent: code })} />
      )}
    </QueryClientProvider>
  );
}
