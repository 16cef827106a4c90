// Shows a newcomer's sign-in slip to the left phone's camera.

import { QrCode } from 'lucide-react';
import { QRCodeSVG } from 'qrcode.react';
import { useState } from 'react';
import type { Slip } from '@shiftline/shared/contracts/admin/slips';
import { issueDemoSlip } from './api';
import type { DemoPhone } from './usePhone';

export function SlipControl({ phones: [phone] }: { phones: DemoPhone[] }) {
  const [slip, setSlip] = useState<Slip>();
  const [fault, setFault] = useState<string>();

  async function show() {
    setFault(undefined);
    await phone?.switchTo(undefined);
    await issueDemoSlip().then(setSlip, ({ message }) => setFault(message));
  }

  if (!slip)
    return (
      <>
        <button className="action" onClick={show}>
          <QrCode size={16} /> Try a sign-in slip
        </button>
        {fault && <small role="alert">{fault}</small>}
      </>
    );

  const { fullName, email, password } = slip;
  return (
    <section className="panel slip">
      <h2>{fullName}’s slip</h2>
      <QRCodeSVG
        value={JSON.stringify({ email, password })}
        size={160}
        marginSize={3}
      />
      <small>
        Tap Scan your sign-in slip on the left phone. Later, {email} can ask for
        a code by text.
      </small>
      <button className="action" onClick={() => setSlip(undefined)}>
        Put it away
      </button>
    </section>
  );
}
