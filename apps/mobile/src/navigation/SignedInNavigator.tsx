import { endpoints } from '@hoa/contract';
import { useMemo, type ReactNode } from 'react';
import { useEndpointQuery } from '../api/hooks';
import { hasData } from '../api/query-state';
import { useAppSelector } from '../api/store';
import { AccountLoadingScreen } from '../features/auth/AccountLoadingScreen';
import { AccountContext, MembershipContext, type Account } from '../session/contexts';
import { getCurrentMembership } from '../session/selection';
import { membershipScreens } from './routes';
import { accountScreens, onboardingScreens } from './routes/account';
import { Stack } from './stack';
import { StackNavigator } from './StackNavigator';
import { TabNavigator } from './TabNavigator';

/** The `key` closes every open screen when the community or the user's role in it changes. */
function AccountNavigator({ account }: { account: Account }): ReactNode {
  const selection = useAppSelector((state) => state.selection);
  const membership = useMemo(() => getCurrentMembership(account, selection), [account, selection]);
  return (
    <AccountContext value={account}>
      <MembershipContext value={membership}>
        <StackNavigator key={membership && `${membership.communityId}:${membership.role}`}>
          {membership === null ? (
            onboardingScreens
          ) : (
            <>
              <Stack.Screen
                name="Tabs"
                component={TabNavigator}
                options={{ headerShown: false, title: 'Home' }}
              />
              {membershipScreens}
            </>
          )}
          {accountScreens}
        </StackNavigator>
      </MembershipContext>
    </AccountContext>
  );
}

export function SignedInNavigator(): ReactNode {
  const query = useEndpointQuery(endpoints.getMe, {});
  if (hasData(query)) {
    return <AccountNavigator account={query.data} />;
  }
  return (
    <StackNavigator>
      <Stack.Screen name="AccountLoading" options={{ headerShown: false, title: 'HOA Board' }}>
        {() => <AccountLoadingScreen query={query} />}
      </Stack.Screen>
    </StackNavigator>
  );
}
