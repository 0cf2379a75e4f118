import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/theme';
import { useColors } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Fill, Row } from './Row';
import { Touchable } from './Touchable';

const TONES = {
  info: { fill: 'tint', content: 'primary', icon: 'information-outline' },
  warning: {
    fill: 'warningBackground',
    content: 'warning',
    icon: 'alert-outline',
  },
  danger: {
    fill: 'dangerBackground',
    content: 'danger',
    icon: 'alert-circle-outline',
  },
  success: {
    fill: 'successBackground',
    content: 'success',
    icon: 'check-circle-outline',
  },
} as const;

interface NoticeProps {
  tone?: keyof typeof TONES;
  icon?: IconName;
  title?: string;
  message: string;
  actions?: { label: string; onPress: () => void }[];
}

export function Notice({
  tone = 'info',
  icon,
  title,
  message,
  actions = [],
}: NoticeProps) {
  const { fill, content, icon: toneIcon } = TONES[tone];
  const backgroundColor = useColors()[fill];
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <View style={styles.icon}>
        <Icon name={icon ?? toneIcon} size={18} color={content} />
      </View>
      <Fill>
        {title !== undefined && (
          <AppText color={content} isBold>
            {title}
          </AppText>
        )}
        <AppText>{message}</AppText>
        {actions.length > 0 && (
          <Row gap={20} isWrapping style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Touchable
                key={label}
                label={label}
                onPress={onPress}
                style={styles.action}
              >
                <AppText color={content} isBold style={styles.actionLabel}>
                  {label}
                </AppText>
              </Touchable>
            ))}
          </Row>
        )}
      </Fill>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 8, padding: 12, borderRadius: RADIUS },
  icon: { paddingTop: 2 },
  actions: { marginBottom: -10 },
  action: { flexShrink: 1 },
  actionLabel: { textDecorationLine: 'underline' },
});
