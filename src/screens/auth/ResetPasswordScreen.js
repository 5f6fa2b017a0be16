import { resetPasswordSchema } from '@awaybook/rules/schemas/account';
import { AuthPage } from '../../components/auth/AuthPage';
import { Form } from '../../components/form/Form';
import { FormError } from '../../components/form/FormError';
import { PasswordField } from '../../components/form/PasswordField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useForm } from '../../components/form/useForm';
import { Button } from '../../components/ui/Button';
import { Link } from '../../components/ui/Link';
import { showToast } from '../../components/ui/toast';
import { useMe } from '../../hooks/useMe';
import { useResetPasswordMutation } from '../../services/account.service';

export default function ResetPasswordScreen({ navigation, route }) {
  const token = route.params?.token;
  const signedIn = Boolean(useMe().user);
  const [resetPassword] = useResetPasswordMutation();
  const form = useForm({
    schema: resetPasswordSchema,
    initialValues: { password: '' },
    toInput: ({ password }) => ({ token, password }),
    async onSubmit(input) {
      await resetPassword(input).unwrap();
      showToast('Password changed. Sign in with the new one.');
      navigation.popToTop();
    },
  });

  if (!token || form.refusal?.code === 'reset_link_expired') {
    return (
      <AuthPage title="This link no longer works" intro="A link works once, and for an hour.">
        {signedIn ? (
          <Button title="Back to Awaybook" onPress={() => navigation.popToTop()} />
        ) : (
          <Button title="Get a new link" onPress={() => navigation.replace('ForgottenPassword')} />
        )}
      </AuthPage>
    );
  }
  return (
    <AuthPage
      title="Choose a new password"
      intro="All your devices will be signed out."
      footer={
        <Link
          title={signedIn ? 'Back to Awaybook' : 'Back to sign in'}
          onPress={navigation.popToTop}
        />
      }
    >
      <Form form={form}>
        <PasswordField
          isNew
          autoFocus
          name="password"
          label="New password"
          hint="At least 8 characters."
        />
        <FormError />
        <SubmitButton title="Save password" />
      </Form>
    </AuthPage>
  );
}
