import { useNavigation } from '@react-navigation/native';
import { memo, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GUTTER, type ColorName } from '../../constants/theme';
import { getTiming } from '../../domain/events/eventTiming';
import type { TaxEvent } from '../../domain/events/taxEvent';
import { RULES } from '../../domain/rules/rules';
import { useAppState, useToday } from '../../hooks/useAppStore';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatDueDate } from '../../i18n/dateText';
import {
  getCountdownText,
  getEventTitle,
  getPeriodText,
} from '../../i18n/eventText';
import { selectEventProcedure } from '../../store/selectors';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Fill, Row } from '../Row';
import { joinLabel, Touchable } from '../Touchable';
import { CountdownPill } from './CountdownPill';
import { EventCheckbox } from './EventCheckbox';

function Detail({ text, color }: { text: string; color?: ColorName }) {
  return (
    <AppText
      size="secondary"
      color={color ?? 'textSecondary'}
      isBold={color !== undefined}
      style={useStyles().detail}
    >
      {text}
    </AppText>
  );
}

interface EventRowProps {
  event: TaxEvent;
  /** For a list across companies. */
  companyName?: string;
  /** A control that takes the countdown's position. */
  Trailing?: ComponentType<{ event: TaxEvent }>;
}

/** Memoized: it renders again only when its own event changes. */
export const EventRow = memo(function EventRowView({
  event,
  companyName,
  Trailing,
}: EventRowProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const procedure = useAppState(state => selectEventProcedure(state, event));
  const { kind } = RULES[event.ruleKey];
  const timing = getTiming(event, today);
  const isDone = event.status === 'done';
  const title = getEventTitle(t, event, procedure);
  const date = formatDueDate(t, event.due, today, 'short');
  const subject = procedure ? procedure.personName : getPeriodText(t, event);
  const category = t(`event.categories.${event.category}`);
  const kindText = kind && t(`event.kinds.${kind}`);

  return (
    <View style={styles.row}>
      <EventCheckbox
        event={event}
        label={t('event.checkboxLabel', {
          title: joinLabel(title, subject, companyName),
          date,
        })}
      />
      <Touchable
        label={joinLabel(
          companyName,
          title,
          date,
          category,
          subject,
          kindText,
          !Trailing && getCountdownText(t, timing),
        )}
        onPress={() =>
          navigation.navigate('EventDetail', { eventId: event.id })
        }
        style={styles.body}
      >
        <Fill>
          {companyName !== undefined && (
            <AppText size="secondary" color="primary" numberOfLines={1}>
              {companyName}
            </AppText>
          )}
          <AppText
            size="row"
            color={isDone ? 'textSecondary' : 'text'}
            isBold={!isDone}
          >
            {title}
          </AppText>
          <View style={styles.detailClip}>
            <Row gap={0} isWrapping style={styles.details}>
              <Detail text={date} />
              <Detail text={category} color={event.category} />
              {subject !== '' && <Detail text={subject} />}
              {kindText && <Detail text={kindText} />}
              {event.memo !== '' && (
                <Icon
                  name="note-text-outline"
                  size={14}
                  color="textSecondary"
                />
              )}
            </Row>
          </View>
        </Fill>
        {!Trailing && (
          <View style={styles.countdown}>
            <CountdownPill timing={timing} />
          </View>
        )}
      </Touchable>
      {Trailing && <Trailing event={event} />}
    </View>
  );
});

const DETAIL_PADDING = 7;

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  body: {
    flex: 1,
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingVertical: 8,
    paddingRight: GUTTER,
  },
  // Each detail has a divider on its left. The clip hides the first one of every wrapped line.
  detailClip: { overflow: 'hidden' },
  details: { marginLeft: -DETAIL_PADDING - 1 },
  detail: {
    flexShrink: 1,
    paddingHorizontal: DETAIL_PADDING,
    borderLeftWidth: 1,
    borderLeftColor: colors.tintBorder,
  },
  countdown: { maxWidth: '44%' },
}));
