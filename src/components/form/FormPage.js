import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useGoBack } from '../../hooks/useGoBack';
import { useLayout } from '../../hooks/useLayout';
import { makeStyles } from '../../theme/makeStyles';
import { ButtonBar } from '../ui/ButtonBar';
import { ModalOverlays } from '../ui/Overlays';
import { Scroller } from '../ui/Scroller';
import { SheetHeader } from '../ui/SheetHeader';
import { TitledSheet } from '../ui/TitledSheet';
import { Form } from './Form';
import { FormContext } from './FormContext';
import { FormError } from './FormError';
import { SubmitButton } from './SubmitButton';
import { useDiscardQuestion } from './useDiscardQuestion';

function FullScreen({ visible, title, subtitle, onClose, notice, footer, children }) {
  const styles = useStyles();

  // Keys pressed in a sheet over the form arrive here too, and are that sheet's to handle.
  function closeOnEscape(event) {
    if (event.key !== 'Escape' || !event.currentTarget.contains(event.target)) return;
    // The same press would go on to close the question about unsaved changes.
    event.stopPropagation();
    onClose();
  }

  return (
    <SafeAreaView onKeyUp={closeOnEscape} style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <SheetHeader level={1} title={title} subtitle={subtitle} onClose={onClose} />
        <Scroller contentContainerStyle={styles.body}>{children}</Scroller>
        {footer ? <ButtonBar notice={notice}>{footer}</ButtonBar> : null}
      </KeyboardAvoidingView>
      {visible && <ModalOverlays />}
    </SafeAreaView>
  );
}

/** A form with an address of its own: a full screen on a phone, a dialog on a desktop. */
export function FormPage({
  form,
  submitLabel,
  submitDisabled,
  footer,
  onClose,
  keepsDraft,
  children,
  ...props
}) {
  const Frame = useLayout().wide ? TitledSheet : FullScreen;
  const navigation = useNavigation();
  const focused = useIsFocused();
  const goBack = useGoBack();
  const mayClose = useDiscardQuestion(form);

  usePreventRemove(Boolean(form?.unsaved) && !keepsDraft, async ({ data }) => {
    if (await mayClose()) navigation.dispatch(data.action);
  });

  const buttons = (form || footer) && (
    <>
      {footer}
      {form && <SubmitButton title={submitLabel} disabled={submitDisabled} />}
    </>
  );
  return (
    <FormContext value={form}>
      <Frame
        {...props}
        visible={focused}
        onClose={onClose ?? goBack}
        notice={<FormError />}
        footer={buttons}
      >
        <Form form={form}>{children}</Form>
      </Frame>
    </FormContext>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  body: { width: '100%', maxWidth: 640, alignSelf: 'center', padding: space.lg },
}));
