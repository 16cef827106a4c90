// Signs in with the QR code on a printed sign-in slip.

import QrCode from 'lucide-react-native/icons/qr-code';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { passwordSignInSchema } from '@shiftline/shared/contracts/auth';
import { Button } from '../../components/Button';
import { ErrorNotice, Notice } from '../../components/Notice';
import { ScanCamera } from '../../components/ScanCamera';
import { useDevice } from '../../context/DeviceContext';
import { parseJson } from '../../helpers/parseJson';
import { useSignIn } from '../../hooks/queries/account';

export function SlipScreen() {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const signIn = useSignIn();
  const [isForeign, setIsForeign] = useState(false);
  // The camera reports a code on every frame, and each attempt is counted.
  const scans = useRef({ tried: new Set<string>(), isBusy: false });

  async function onCode(text: string) {
    const { tried, isBusy } = scans.current;
    if (isBusy) return;
    const slip = parseJson(text, passwordSignInSchema);
    setIsForeign(!slip);
    if (!slip || tried.has(text)) return;
    tried.add(text);
    scans.current.isBusy = true;
    try {
      await signIn.mutateAsync(slip);
      haptics.buzz('success');
    } catch {
      haptics.buzz('error');
      scans.current.isBusy = false;
    }
  }

  function tryAgain() {
    signIn.reset();
    scans.current.tried.clear();
  }

  return (
    <ScanCamera
      title={t('auth.slip.title')}
      texts="auth.slip"
      checking={signIn.isPending}
      refused={isForeign || signIn.isError}
      onCode={onCode}
    >
      {isForeign ? (
        <Notice
          announced
          tone="warning"
          icon={QrCode}
          message={t('auth.slip.foreign')}
        />
      ) : (
        <ErrorNotice error={signIn.error} />
      )}
      {signIn.isError && (
        <Button
          label={t('common.retry')}
          variant="inverse"
          onPress={tryAgain}
        />
      )}
    </ScanCamera>
  );
}
