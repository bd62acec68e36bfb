import { requestSignInCode } from '../../services/api/auth';
import { formatPhone } from '../../utils/phone';
import { TextButton } from '../ui/TextButton';
import { Typography } from '../ui/Typography';
import { CodeForm } from './CodeForm';
import { IntroText } from './IntroText';

/** Asks for the code that was sent to `identifier`. Other props go to `CodeForm`. */
export function CodeStep({ identifier, onChangeContact, ...formProps }) {
  const isEmail = identifier.includes('@');

  return (
    <>
      <IntroText title="Enter your code">
        We sent it to{' '}
        <Typography variant="bodyStrong">
          {isEmail ? identifier : formatPhone(identifier)}
        </Typography>
      </IntroText>
      <CodeForm onResend={() => requestSignInCode(identifier)} {...formProps} />
      <TextButton label={isEmail ? 'Change e-mail' : 'Change number'} onPress={onChangeContact} />
    </>
  );
}
