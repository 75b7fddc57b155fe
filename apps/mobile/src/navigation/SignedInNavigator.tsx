import { canViewOwnerRecords, endpoints } from '@hoa/contract';
import { useMemo, type ReactNode } from 'react';
import { useEndpointQuery } from '../api/hooks';
import { invalidateQueries } from '../api/invalidation';
import { hasData } from '../api/query-state';
import { useAppDispatch, useAppSelector } from '../api/store';
import { useMidnightRefresh } from '../api/use-midnight-refresh';
import { AccountLoadingScreen } from '../features/people/auth/AccountLoadingScreen';
import { useSignInLink } from '../features/people/auth/use-sign-in-link';
import { usePushNotifications } from '../features/platform/notifications/use-push-notifications';
import { CurrentUserContext, MembershipContext, useCurrentUser } from '../session/contexts';
import { getCurrentMembership } from '../session/selection';
import { buildLinkAction } from './link-action';
import { RenderErrorBoundary } from './RenderErrorBoundary';
import { membershipScreens } from './routes';
import { accountScreens, finishAccountScreen, onboardingScreens } from './routes/account';
import { navigationRef, Stack } from './stack';
import { StackNavigator } from './StackNavigator';
import { TabNavigator } from './TabNavigator';
import { useSignedInLink } from './use-signed-in-link';

function openInvitation(inviteCode: string): void {
  const state = navigationRef.getRootState();
  if (state !== undefined) {
    navigationRef.dispatch(buildLinkAction(state, { name: 'JoinCommunity', params: { inviteCode } }));
  }
}

/** The `key` closes every open screen when the community or the user's tabs in it change. */
function AccountNavigator(): ReactNode {
  const currentUser = useCurrentUser();
  const selection = useAppSelector((state) => state.selection);
  const membership = useMemo(() => getCurrentMembership(currentUser, selection), [currentUser, selection]);
  usePushNotifications(currentUser);
  useMidnightRefresh(membership);
  useSignedInLink('join', ({ inviteCode }) => openInvitation(inviteCode));
  return (
    <MembershipContext value={membership}>
      <StackNavigator
        key={membership && `${membership.communityId}:${membership.role}:${canViewOwnerRecords(membership)}`}
      >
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
  );
}

function AccountGate(): ReactNode {
  const dispatch = useAppDispatch();
  const query = useEndpointQuery(endpoints.getMe, {});
  useSignInLink(() => dispatch(invalidateQueries()));
  if (hasData(query)) {
    return (
      <CurrentUserContext value={query.data}>
        {query.data.user.hasPassword ? (
          <AccountNavigator />
        ) : (
          <StackNavigator>{finishAccountScreen}</StackNavigator>
        )}
      </CurrentUserContext>
    );
  }
  return (
    <StackNavigator>
      <Stack.Screen name="AccountLoading" options={{ headerShown: false, title: 'HOA Board' }}>
        {() => <AccountLoadingScreen query={query} />}
      </Stack.Screen>
    </StackNavigator>
  );
}

export function SignedInNavigator(): ReactNode {
  return (
    <RenderErrorBoundary>
      <AccountGate />
    </RenderErrorBoundary>
  );
}
