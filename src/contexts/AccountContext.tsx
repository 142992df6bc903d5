import { useMemo, type ReactNode } from 'react';

import { createCommandContext, type CommandContext } from '../services/commands/command';
import type { Account } from '../types/account';
import { createRequiredContext } from './createRequiredContext';
import { usePlatform } from './PlatformContext';

const [AccountContext, useAccountContext] = createRequiredContext<{
  account: Account;
  commandContext: CommandContext;
}>('AccountContext');

interface AccountProviderProps {
  account: Account;
  children: ReactNode;
}

export function AccountProvider({ account, children }: AccountProviderProps) {
  const platform = usePlatform();
  const value = useMemo(
    () => ({ account, commandContext: createCommandContext(account, platform) }),
    [account, platform],
  );
  return <AccountContext value={value}>{children}</AccountContext>;
}

export function useAccount(): Account {
  return useAccountContext().account;
}

export function useCommandContext(): CommandContext {
  return useAccountContext().commandContext;
}
