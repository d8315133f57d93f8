import type { PropsWithChildren } from 'react';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

export interface DecisionSheetProps {
  title: string;
  /** What confirming does, and who will read what is typed. */
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  hasUnsavedChanges: boolean;
  isSaving: boolean;
  error: Error | null;
  onConfirm: () => void;
  onClose: () => void;
}

/** The frame of a form that confirms a decision. `children` are its fields. */
export function DecisionSheet({ children, ...props }: PropsWithChildren<DecisionSheetProps>) {
  return (
    <Sheet
      title={props.title}
      hasUnsavedChanges={props.hasUnsavedChanges}
      onClose={props.onClose}
      footer={
        <>
          <ErrorNotice error={props.error} />
          <Button
            variant={props.isDestructive ? 'danger' : 'primary'}
            label={props.confirmLabel}
            isLoading={props.isSaving}
            onPress={props.onConfirm}
          />
        </>
      }
    >
      <AppText color="secondary">{props.message}</AppText>
      {children}
    </Sheet>
  );
}
