import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { joinLabel, Touchable } from '../../components/Touchable';
import { GUTTER } from '../../constants/theme';
import type { TaxEvent } from '../../domain/events/taxEvent';
import { RULES } from '../../domain/rules/rules';
import { useRunAction } from '../../hooks/useRunAction';
import { createThemedStyles } from '../../hooks/useTheme';
import { useToast } from '../../hooks/useToast';
import { getEventTitle, getPeriodText } from '../../i18n/eventText';
import { setEventBackfilled } from '../../store/actions/eventActions';

export function KeepOverdueButton({ event }: { event: TaxEvent }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const runAction = useRunAction();
  const showToast = useToast();

  function keepOverdue() {
    runAction(async store => {
      await setEventBackfilled(store, event, false);
      showToast({
        tone: 'info',
        message: t('home.backfilled.kept'),
        action: {
          label: t('common.undo'),
          onPress: () =>
            runAction(() => setEventBackfilled(store, event, true)),
        },
      });
    });
  }

  // An optional event is closed once its date has passed, so it cannot be overdue.
  if (event.status === 'done' || RULES[event.ruleKey].kind === 'optional') {
    return null;
  }
  const label = t('home.backfilled.keep');
  return (
    <Touchable
      label={joinLabel(
        label,
        getEventTitle(t, event, undefined),
        getPeriodText(t, event),
      )}
      onPress={keepOverdue}
      style={styles.target}
    >
      <View style={styles.button}>
        <AppText size="secondary" color="primary" isBold isCentered>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { maxWidth: '34%', paddingRight: GUTTER },
  button: {
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderWidth: 1,
    borderColor: colors.tintBorder,
    borderRadius: 16,
  },
}));
