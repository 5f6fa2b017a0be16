import { confirmTwoFactorSchema } from '@awaybook/rules/schemas/twoFactor';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useConfirmTwoFactorMutation } from '../../services/twoFactor.service';
import { Form } from '../form/Form';
import { FormError } from '../form/FormError';
import { SubmitButton } from '../form/SubmitButton';
import { InputField } from '../form/InputField';
import { useForm } from '../form/useForm';
import { Section } from '../ui/Section';
import { Page } from '../ui/Page';
import { Text } from '../ui/Text';
import { SetupKey } from './SetupKey';

export function AuthenticatorSetup({ setup, onConfirmed, onCancel }) {
  const { wide } = useLayout();
  const [confirmTwoFactor] = useConfirmTwoFactorMutation();
  const form = useForm({
    schema: confirmTwoFactorSchema,
    initialValues: { code: '' },
    onSubmit: input => confirmTwoFactor(input).unwrap().then(onConfirmed),
  });

  return (
    <Page title="Turn on two-factor" width="narrow" back={onCancel}>
      <Section padded title="1. Add Awaybook to an authenticator app">
        <Text tone="soft">
          Use a free app such as Google Authenticator or Microsoft Authenticator. Scan this code
          with it, or give it the setup key.
        </Text>
        <SetupKey setupKey={setup.setupKey} qrPayload={setup.qrPayload} />
      </Section>
      <Section padded title="2. Enter the code that the app shows">
        <Form form={form} style={wide && styles.short}>
          <InputField name="code" label="6-digit code" kind="code" inputMode="numeric" />
          <FormError />
          <SubmitButton title="Confirm" />
        </Form>
      </Section>
    </Page>
  );
}

const styles = StyleSheet.create({ short: { maxWidth: 280 } });
