import { endpoints } from '@hoa/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FormError, SubmitButton } from '../../components/forms/FormScreen';
import { useSubmitForm } from '../../components/forms/use-submit-form';
import type { ScreenProps } from '../../navigation/stack';
import {
  createThemedStyles,
  EmailField,
  HousesMotif,
  HStack,
  PasswordField,
  radii,
  ScrollScreen,
  spacing,
  Text,
  TextButton,
  VStack,
} from '../../ui';
import { SignInBanners } from './SignInBanners';
import { SignInLinkButton } from './SignInLinkButton';
import { useSignIn } from './use-sign-in';

const MOTIF_WIDTH = 250;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const styles = useStyles();
  const form = useSubmitForm({
    schema: endpoints.signIn.request,
    defaultValues: { email: '', password: '' },
    onSubmit: useSignIn(endpoints.signIn),
  });
  return (
    <ScrollScreen gap="lg">
      <View style={styles.illustration}>
        <HousesMotif width={MOTIF_WIDTH} color="accent" />
      </View>
      <VStack gap="xs" style={styles.heading}>
        <Text role="heading" variant="largeTitle">
          Welcome home
        </Text>
        <Text color="textMuted">Dues, requests and news from your HOA, all in one place.</Text>
      </VStack>
      <SignInBanners />
      <EmailField
        control={form.control}
        name="email"
        label="E-mail"
        autoComplete="username"
        onNext={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        autoComplete="current-password"
        onSubmitEditing={form.submit}
      />
      <FormError form={form} />
      <VStack gap="md">
        <SubmitButton form={form} label="Sign in" />
        <SignInLinkButton form={form} />
      </VStack>
      <HStack gap="xs" justify="center" canWrap>
        <Text color="textMuted">New here?</Text>
        <TextButton label="Create an account" variant="body" onPress={() => navigation.navigate('SignUp')} />
      </HStack>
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
