import { endpoints } from '@hoa/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { WelcomeCard } from '../../../components/people/WelcomeCard';
import { useHasPendingLink } from '../../../navigation/AppLinkProvider';
import type { ScreenProps } from '../../../navigation/stack';
import {
  createThemedStyles,
  HousesMotif,
  radii,
  ScrollScreen,
  SectionHeader,
  spacing,
  Text,
  VStack,
} from '../../../ui';
import { ActionPrompt } from './ActionPrompt';
import { CredentialsForm } from './CredentialsForm';
import { SignInReason } from './SignInReason';
import { useSignIn } from './use-sign-in';

const MOTIF_WIDTH = 250;

function WelcomeHeader(): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View style={styles.illustration}>
        <HousesMotif width={MOTIF_WIDTH} color="accent" />
      </View>
      <VStack gap="xs" style={styles.heading}>
        <Text role="heading" variant="largeTitle">
          Welcome home
        </Text>
        <Text color="textMuted">Dues, requests and news from your HOA, all in one place.</Text>
      </VStack>
    </>
  );
}

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const isInvited = useHasPendingLink('join');
  const form = useSubmitForm({
    schema: endpoints.signIn.request,
    defaultValues: { email: '', password: '' },
    onSubmit: useSignIn(endpoints.signIn),
  });
  const signUpAction = {
    label: 'Create an account',
    onPress: () => navigation.navigate('SignUp', { email: form.getValues('email') }),
  };
  return (
    <ScrollScreen gap="lg">
      {isInvited ? (
        <WelcomeCard
          title="You're invited"
          message="Create an account, then pick your home to see your dues, requests and news."
          action={signUpAction}
        />
      ) : (
        <WelcomeHeader />
      )}
      <SignInReason />
      <View>
        {isInvited && <SectionHeader title="Already have an account?" />}
        <CredentialsForm form={form} />
      </View>
      {!isInvited && <ActionPrompt question="New here?" {...signUpAction} />}
    </ScrollScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  illustration: {
    alignItems: 'center',
    paddingTop: spacing.xxxl,
    borderRadius: radii.hero,
    backgroundColor: colors.hero,
  },
  heading: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
}));
