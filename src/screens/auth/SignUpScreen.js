import { signUpSchema } from '@awaybook/rules/schemas/account';
import { useDispatch } from 'react-redux';
import { AuthPage } from '../../components/auth/AuthPage';
import { Form } from '../../components/form/Form';
import { FormError } from '../../components/form/FormError';
import { PasswordField } from '../../components/form/PasswordField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { InputField } from '../../components/form/InputField';
import { useForm } from '../../components/form/useForm';
import { Link } from '../../components/ui/Link';
import { Text } from '../../components/ui/Text';
import { useSignUpMutation } from '../../services/session.service';
import { signIn } from '../../store/session/actions';

const INTRO = 'Then set up your organization, or join your team’s.';
const INTRO_WHEN_INVITED = 'To join your team, use the address that your invitation was sent to.';

export default function SignUpScreen({ route }) {
  const dispatch = useDispatch();
  const [createAccount] = useSignUpMutation();

  const form = useForm({
    schema: signUpSchema,
    initialValues: { name: '', email: route.params?.email ?? '', password: '' },
    async onSubmit(account) {
      const answer = await createAccount(account).unwrap();
      await dispatch(signIn(answer?.token));
    },
  });

  return (
    <AuthPage
      title="Create your account"
      intro={route.params?.next?.startsWith('/join') ? INTRO_WHEN_INVITED : INTRO}
      footer={
        <>
          <Text tone="soft">Already have an account?</Text>
          <Link title="Sign in" screen="SignIn" params={route.params} />
        </>
      }
    >
      <Form form={form}>
        <InputField name="name" label="Your name" kind="name" />
        <InputField name="email" label="E-mail" kind="email" autoComplete="username" />
        <PasswordField isNew name="password" label="Password" hint="At least 8 characters." />
        <FormError />
        <SubmitButton title="Create account" />
      </Form>
    </AuthPage>
  );
}
