import { forgotPasswordSchema } from '@awaybook/rules/schemas/account';
import { useState } from 'react';
import { AuthPage } from '../../components/auth/AuthPage';
import { Form } from '../../components/form/Form';
import { FormError } from '../../components/form/FormError';
import { SubmitButton } from '../../components/form/SubmitButton';
import { InputField } from '../../components/form/InputField';
import { useForm } from '../../components/form/useForm';
import { Button } from '../../components/ui/Button';
import { Link } from '../../components/ui/Link';
import { Text } from '../../components/ui/Text';
import { useForgotPasswordMutation } from '../../services/account.service';

export default function ForgottenPasswordScreen({ navigation }) {
  const [sentTo, setSentTo] = useState(null);
  const [sendLink] = useForgotPasswordMutation();
  const form = useForm({
    schema: forgotPasswordSchema,
    initialValues: { email: '' },
    async onSubmit({ email }) {
      await sendLink({ email }).unwrap();
      setSentTo(email);
    },
  });
  const back = <Link title="Back to sign in" onPress={navigation.popToTop} />;

  if (sentTo) {
    return (
      <AuthPage
        title="Check your e-mail"
        intro={`If ${sentTo} has an account, a link is on its way. It works once, within the next hour.`}
        footer={back}
      >
        <Text tone="soft">Nothing after a few minutes? Look in your spam folder.</Text>
        <Button variant="secondary" title="Try again" onPress={() => setSentTo(null)} />
      </AuthPage>
    );
  }
  return (
    <AuthPage
      title="Forgotten your password?"
      intro="We will e-mail you a link for choosing a new one."
      footer={back}
    >
      <Form form={form}>
        <InputField autoFocus name="email" label="E-mail" kind="email" />
        <FormError />
        <SubmitButton title="Send the link" />
      </Form>
    </AuthPage>
  );
}
