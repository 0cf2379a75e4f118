import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  REMINDER_OFFSETS,
  type ReminderOffset,
} from '../../domain/events/taxEvent';
import { Chip } from '../forms/Chip';
import { Row } from '../Row';

interface OffsetChipsProps {
  selectedOffsets: readonly ReminderOffset[];
  /** Any other offset is drawn off and disabled. */
  availableOffsets?: readonly ReminderOffset[];
  /** The chip shows `isOn`, and ignores presses, until the result settles. */
  onToggle: (offsetDays: ReminderOffset, isOn: boolean) => unknown;
}

type PendingValues = Partial<Record<ReminderOffset, boolean>>;

export function OffsetChips({
  selectedOffsets,
  availableOffsets = REMINDER_OFFSETS,
  onToggle,
}: OffsetChipsProps) {
  const { t } = useTranslation();
  const [pendingValues, setPendingValues] = useState<PendingValues>({});

  async function toggleOffset(offsetDays: ReminderOffset) {
    if (pendingValues[offsetDays] !== undefined) {
      return;
    }
    const isOn = !selectedOffsets.includes(offsetDays);
    setPendingValues(values => ({ ...values, [offsetDays]: isOn }));
    await onToggle(offsetDays, isOn);
    setPendingValues(values => ({ ...values, [offsetDays]: undefined }));
  }

  return (
    <Row gap={6} isWrapping role="group" aria-label={t('reminders.title')}>
      {REMINDER_OFFSETS.map(offsetDays => {
        const isAvailable = availableOffsets.includes(offsetDays);
        const isOn =
          pendingValues[offsetDays] ?? selectedOffsets.includes(offsetDays);
        return (
          <Chip
            key={offsetDays}
            role="checkbox"
            label={
              offsetDays === 1
                ? t('reminders.dayBefore')
                : t('reminders.offset', { days: offsetDays })
            }
            isSelected={isAvailable && isOn}
            isDisabled={!isAvailable}
            onPress={() => {
              toggleOffset(offsetDays);
            }}
          />
        );
      })}
    </Row>
  );
}
