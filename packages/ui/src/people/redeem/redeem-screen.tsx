import { useState } from 'react';
import { AcceptOffer } from './accept-offer';
import { EnterCode } from './enter-code';
import type { Offer } from './offer';
import { useLinkedCode } from './use-linked-code';

function Steps({ linkedCode }: { linkedCode: string }) {
  const [offer, setOffer] = useState<Offer | 'declined' | null>(null);
  if (offer && offer !== 'declined')
    return <AcceptOffer offer={offer} onDecline={() => setOffer('declined')} />;
  return <EnterCode linkedCode={offer ? '' : linkedCode} onOffer={setOffer} />;
}

export function RedeemScreen() {
  const linkedCode = useLinkedCode();
  return <Steps key={linkedCode} linkedCode={linkedCode} />;
}
