import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { Linking } from 'react-native';

import { findLinkedCode } from '../../lib/api/invites';

interface InviteLink {
  code: string | null;
  clearCode: () => void;
}

const InviteLinkContext = createContext<InviteLink>({ code: null, clearCode() {} });

/** Holds the code of an opened invite link until a screen takes it, which may be after signing in. */
export function InviteLinkProvider({ children }: { children: ReactNode }): ReactElement {
  const [code, setCode] = useState<string | null>(null);

  useEffect(() => {
    function receiveUrl(url: string | null | undefined) {
      const linkedCode = findLinkedCode(url ?? '');
      if (linkedCode) setCode(linkedCode);
    }
    void Linking.getInitialURL().then(receiveUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => receiveUrl(url));
    return () => subscription.remove();
  }, []);

  return <InviteLinkContext value={{ code, clearCode: () => setCode(null) }}>{children}</InviteLinkContext>;
}

export function useInviteLink(): InviteLink {
  return use(InviteLinkContext);
}
