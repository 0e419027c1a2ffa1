import { useFormik } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../components/atoms/Button.jsx';
import IconButton from '../../components/atoms/IconButton.jsx';
import Logo from '../../components/atoms/Logo.jsx';
import Text from '../../components/atoms/Text.jsx';
import TextField from '../../components/atoms/TextField.jsx';
import Callout from '../../components/molecules/Callout.jsx';
import { useServices } from '../../context/ServicesContext.js';
import describeReason from '../../helpers/describeReason.js';
import { signInSchema } from '../../helpers/formSchemas.js';
import useAccount from '../../hooks/useAccount.js';
import useFieldError from '../../hooks/useFieldError.js';
import useRunAction from '../../hooks/useRunAction.js';
import layoutStyles from '../../styles/layoutStyles.js';
import signInStyles from '../../styles/signInStyles.js';

export default function SignInScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { account } = useServices();
  const { signOutReason, unsentItemCount } = useAccount();
  const runAction = useRunAction();
  const passwordInput = useRef(null);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const [reason, setReason] = useState(signOutReason);

  const form = useFormik({
    initialValues: { email: '', password: '' },
    validationSchema: signInSchema,
    async onSubmit(credentials) {
      setReason(null);
      const result = await runAction(account.signIn(credentials), { isReasonShownInline: true });
      setReason(result.reason);
    },
  });
  const getFieldError = useFieldError(form);

  return (
    <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
      <View style={{ height: insets.top, backgroundColor: colors.bar }} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layoutStyles.grow, { paddingBottom: insets.bottom }]}
      >
        <View style={[signInStyles.brand, { backgroundColor: colors.bar }]}>
          <Logo />
          <Text role="heading" variant="display" color="onBar">
            {t('app.name')}
          </Text>
          <Text color="onBarMuted" style={layoutStyles.centeredText}>
            {t('app.tagline')}
          </Text>
        </View>
        <View style={signInStyles.form}>
          <TextField
            label={t('signIn.email')}
            value={form.values.email}
            errorText={getFieldError('email')}
            onChangeText={form.handleChange('email')}
            onSubmitEditing={() => passwordInput.current.focus()}
            inputMode="email"
            autoComplete="username"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
          />
          <TextField
            ref={passwordInput}
            label={t('signIn.password')}
            value={form.values.password}
            errorText={getFieldError('password')}
            onChangeText={form.handleChange('password')}
            onSubmitEditing={form.submitForm}
            secureTextEntry={!isPasswordVisible}
            autoComplete="current-password"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="go"
            trailing={
              <IconButton
                icon={isPasswordVisible ? 'eye-off' : 'eye'}
                color="muted"
                label={t(isPasswordVisible ? 'signIn.hidePassword' : 'signIn.showPassword')}
                onPress={() => setIsPasswordVisible(!isPasswordVisible)}
              />
            }
          />
          {reason && <Callout message={describeReason(t, { reason })} />}
          <Button
            mode="contained"
            label={t('signIn.submit')}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
          {unsentItemCount > 0 && (
            <Callout tone="warning" message={t('signIn.unsentItems', { count: unsentItemCount })} />
          )}
          <Text color="muted" style={layoutStyles.centeredText}>
            {t('signIn.noAccount')}
          </Text>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
