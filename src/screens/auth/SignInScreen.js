import { signInSchema } from '@awaybook/rules/schemas/account';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AuthPage } from '../../components/auth/AuthPage';
import { Form } from '../../components/form/Form';
import { FormError } from '../../components/form/FormError';
import { PasswordField } from '../../components/form/PasswordField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { InputField } from '../../components/form/InputField';
import { useForm } from '../../components/form/useForm';
import { Callout } from '../../components/ui/Callout';
import { Link } from '../../components/ui/Link';
import { Text } from '../../components/ui/Text';
import { useSignInMutation } from '../../services/session.service';
import { signIn } from '../../store/session/actions';
import { secondFactorAsked, selectExpired } from '../../store/session/slice';

export default function SignInScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const expired = useSelector(selectExpired);
  const [checkPassword] = useSignInMutation();

  const form = useForm({
    schema: signInSchema,
    initialValues: { email: route.params?.email ?? '', password: '' },
    async onSubmit(credentials) {
      const { token, secondFactorRequired, challenge } = await checkPassword(credentials).unwrap();
      if (!secondFactorRequired) return dispatch(signIn(token));
      dispatch(secondFactorAsked(challenge));
      navigation.navigate('SecondFactor', route.params);
    },
  });

  return (
    <AuthPage
      title="Sign in"
      intro="Log your hours, ask for leave and see who is away."
      footer={
        <>
          <Text tone="soft">New to Awaybook?</Text>
          <Link title="Create an account" screen="SignUp" params={route.params} />
        </>
      }
    >
      {expired && (
        <Callout>
          You have been signed out. Anything not synced yet will be here when you are back.
        </Callout>
      )}
      <Form form={form}>
        <InputField name="email" label="E-mail" kind="email" autoComplete="username" />
        <PasswordField name="password" label="Password" />
        <Link
          small
          title="Forgotten your password?"
          screen="ForgottenPassword"
          style={styles.forgot}
        />
        <FormError />
        <SubmitButton title="Sign in" />
      </Form>
    </AuthPage>
  );
}

const styles = StyleSheet.create({ forgot: { alignSelf: 'flex-end', marginVertical: -12 } });
