import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SECOND_MS } from '../../../domain/time';
import { SwitchRow } from '../../../src/components/form/SwitchRow';
import { AppText } from '../../../src/components/ui/AppText';
import { ErrorNotice } from '../../../src/components/ui/Notice';
import { Sheet } from '../../../src/components/ui/Sheet';
import { Touchable } from '../../../src/components/ui/Touchable';
import { UnderlinedTabs } from '../../../src/components/ui/UnderlinedTabs';
import { usePalette } from '../../../src/theme/theme';
import { ClockControls } from './ClockControls';
import { callDevTools } from './devTools';
import { PersonaList } from './PersonaList';
import { RecordList } from './RecordList';
import { useWalkPlayback, type WalkPlayback } from './useWalkPlayback';

const TABS = [
  { value: 'personas', label: 'Personas' },
  { value: 'mailbox', label: 'Buzón' },
  { value: 'notifications', label: 'Avisos' },
  { value: 'simulation', label: 'Reloj y paseo' },
] as const;

// Tailwind compiles only the classes used in src/.
const styles = StyleSheet.create({
  // Narrower than the page gutter, so that it covers no content.
  handle: {
    right: 0,
    top: '50%',
    width: 18,
    height: 56,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
  },
  handleLabel: { width: 40, textAlign: 'center', transform: [{ rotate: '-90deg' }] },
});

function DevSheet({ walk, onClose }: { walk: WalkPlayback; onClose: () => void }) {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('personas');
  const { data, error } = useQuery({
    queryKey: ['devState'],
    queryFn: () => callDevTools({ action: 'getState' }),
    refetchInterval: 2 * SECOND_MS,
  });
  const { mailbox = [], notifications = [] } = data ?? {};

  return (
    <Sheet title="Panel de desarrollo" onClose={onClose}>
      <UnderlinedTabs label="Secciones" options={TABS} value={tab} onChange={setTab} />
      <ErrorNotice error={error ?? walk.error} />
      {tab === 'personas' && <PersonaList onSignedIn={onClose} />}
      {tab === 'mailbox' && (
        <RecordList records={mailbox.map(({ to, text }) => ({ title: to, body: text }))} />
      )}
      {tab === 'notifications' && <RecordList records={notifications} />}
      {tab === 'simulation' && (
        <>
          <ClockControls />
          <SwitchRow
            label="Simular paseo"
            hint="Diego pasea a Canela por el Parque México. Entra como Ana para seguirlo."
            value={walk.isPlaying}
            onChange={walk.setIsPlaying}
          />
        </>
      )}
    </Sheet>
  );
}

export function DevPanel() {
  const [isOpen, setIsOpen] = useState(false);
  const walk = useWalkPlayback();
  const palette = usePalette();

  return (
    <>
      <Touchable
        aria-label="Panel de desarrollo"
        hitSlop={12}
        onPress={() => setIsOpen(true)}
        className="absolute items-center justify-center"
        style={[styles.handle, { backgroundColor: palette.primary }]}
      >
        <AppText variant="detailStrong" color="page" style={styles.handleLabel}>
          DEV
        </AppText>
      </Touchable>
      {isOpen && <DevSheet walk={walk} onClose={() => setIsOpen(false)} />}
    </>
  );
}
