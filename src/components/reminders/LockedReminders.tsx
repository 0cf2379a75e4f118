import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePaywall } from '../../hooks/usePaywall';
import { Button } from '../Button';
import { OffsetChips } from './OffsetChips';

/** What a free user sees in place of the reminder toggles. Every control opens the Paywall. */
export function LockedReminders() {
  const { t } = useTranslation();
  const { openPaywall } = usePaywall();
  const unlockReminders = () => openPaywall('reminders');
  return (
    <View>
      <OffsetChips selectedOffsets={[]} onToggle={unlockReminders} />
      <Button
        label={t('reminders.unlock')}
        variant="text"
        icon="lock-outline"
        onPress={unlockReminders}
      />
    </View>
  );
}
