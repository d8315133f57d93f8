import { createRef, useImperativeHandle, useState } from 'react';

import { AppText } from '../../src/components/ui/AppText';
import { Button } from '../../src/components/ui/Button';
import { Card } from '../../src/components/ui/Card';
import { Sheet } from '../../src/components/ui/Sheet';
import { formatMoneyTotal } from '../../src/i18n/format';
import type { WalletRequest, WalletSheet } from '../../src/ports/walletSheet';
import { WALLET_TOKENS } from '../walletTokens';

const FAILURES = [
  { label: 'Simular rechazo', token: WALLET_TOKENS.decline },
  { label: 'Simular tiempo agotado', token: WALLET_TOKENS.timeOut },
  { label: 'Simular respuesta perdida', token: WALLET_TOKENS.loseReply },
];

interface PendingRequest extends WalletRequest {
  resolve: (token: string | null) => void;
}

const hostRef = createRef<WalletSheet>();

export const devWalletSheet: WalletSheet = {
  present: async (request) => (await hostRef.current?.present(request)) ?? null,
};

export function DevWalletSheetHost() {
  const [pending, setPending] = useState<PendingRequest | null>(null);
  useImperativeHandle(hostRef, () => ({
    present: (request) => new Promise((resolve) => setPending({ ...request, resolve })),
  }));

  function resolveRequest(token: string | null) {
    pending?.resolve(token);
    setPending(null);
  }

  if (!pending) return null;
  return (
    <Sheet title="Cartera de prueba" onClose={() => resolveRequest(null)}>
      <Card className="items-center gap-1">
        <AppText color="secondary">{pending.description}</AppText>
        <AppText variant="title">{formatMoneyTotal(pending.amountCents)}</AppText>
      </Card>
      <Button
        icon="wallet"
        label="Aprobar pago"
        onPress={() => resolveRequest(WALLET_TOKENS.approve)}
      />
      {FAILURES.map(({ label, token }) => (
        <Button
          key={token}
          variant="secondary"
          size="compact"
          label={label}
          onPress={() => resolveRequest(token)}
        />
      ))}
    </Sheet>
  );
}
