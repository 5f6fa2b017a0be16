import { secondFactorSchema } from '@awaybook/rules/schemas/twoFactor';
import { CHALLENGE_MINUTES } from '@awaybook/rules/twoFactor';
import { useDispatch, useSelector } from 'react-redux';
import { AuthPage } from '../../components/auth/AuthPage';
import { Form } from '../../components/form/Form';
import { FormError } from '../../components/form/FormError';
import { SubmitButton } from '../../components/form/SubmitButton';
import { InputField } from '../../components/form/InputField';
import { useForm } from '../../components/form/useForm';
import { LockCountdown } from '../../components/security/LockCountdown';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { Link } from '../../components/ui/Link';
import { Text } from '../../components/ui/Text';
import {
  useMailSignInCodeMutation,
  useSendSecondFactorMutation,
} from '../../services/twoFactor.service';
import { signIn } from '../../store/session/actions';
import { selectChallenge } from '../../store/session/slice';

export default function SecondFactorScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const challenge = useSelector(selectChallenge);
  const [sendCode] = useSendSecondFactorMutation();
  const [mailCode, mail] = useMailSignInCodeMutation();
  const startAgain = () => navigation.popTo('SignIn', route.params);

  const form = useForm({
    schema: secondFactorSchema,
    initialValues: { code: '' },
    toInput: ({ code }) => ({ challenge, code }),
    onSubmit: async input => dispatch(signIn((await sendCode(input).unwrap()).token)),
  });
  const lockedFor = form.refusal?.retryAfter;

  function askForMail() {
    form.resetForm();
    mailCode({ challenge });
  }

  if (!challenge || [form.refusal?.code, mail.error?.code].includes('challenge_expired')) {
    return (
      <AuthPage title="This sign-in has expired" intro="Enter your password again, then a code.">
        <Button title="Back to sign in" onPress={startAgain} />
      </AuthPage>
    );
  }
  return (
    <AuthPage
      title="Enter your code"
      intro="Use the 6-digit code from your authenticator app, or one of your backup codes."
      footer={<Link title="Back to sign in" onPress={startAgain} />}
    >
      <Form form={form}>
        <InputField autoFocus name="code" label="Code" kind="code" />
        {lockedFor ? <LockCountdown seconds={lockedFor} /> : <FormError />}
        <SubmitButton title="Sign in" />
        <Button
          variant="secondary"
          icon="mail"
          title={mail.data ? 'E-mail me another code' : 'E-mail me a code'}
          busy={mail.isLoading}
          onPress={askForMail}
        />
        {mail.data && !lockedFor && (
          <Callout tone="success">
            A code is on its way to {mail.data.email}. It works for {CHALLENGE_MINUTES} minutes.
          </Callout>
        )}
        {mail.error && !lockedFor && <Callout tone="danger">{mail.error.message}</Callout>}
      </Form>
      <Text variant="small" align="center">
        No way to get a code? Your admin can turn two-factor off for you.
      </Text>
    </AuthPage>
  );
}
