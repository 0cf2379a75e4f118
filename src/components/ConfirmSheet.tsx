import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={props.title}
      onClose={props.onClose}
      footer={
        <>
          <Button
            label={props.confirmLabel}
            variant={props.isDestructive ? 'danger' : 'primary'}
            isBusy={props.isBusy}
            onPress={props.onConfirm}
          />
          <Button
            label={props.cancelLabel ?? t('common.cancel')}
            variant="text"
            onPress={props.onClose}
          />
        </>
      }
    >
      <AppText color="textSecondary">{props.message}</AppText>
      {props.children}
    </Sheet>
  );
}
