import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { publisher } from '../../constants/publisher';
import { useServices } from '../../hooks/useServices';
import { Notice } from '../Notice';
import type { Handoff, HandoffState } from './useHandoff';

const NOTICE_STYLES = {
  offline: { tone: 'warning', icon: 'wifi-off' },
  unknown: { tone: 'warning' },
  openFailed: { tone: 'danger' },
  storeFailed: { tone: 'danger' },
  newlyInstalled: { tone: 'success' },
} as const;

type NoticeName = keyof typeof NOTICE_STYLES;

function hasNotice(name: HandoffState | NoticeName): name is NoticeName {
  return name in NOTICE_STYLES;
}

/** Says what went wrong or what changed. Draws nothing in the ordinary states. */
export function HandoffNotice({ handoff }: { handoff: Handoff }) {
  const { t } = useTranslation();
  const { platform } = useServices();
  const name = handoff.hasStoreFailed ? 'storeFailed' : handoff.state;
  return hasNotice(name) ? (
    <View role="alert" aria-live="polite">
      <Notice
        {...NOTICE_STYLES[name]}
        title={t(`invoice.notices.${name}.title`)}
        message={t(`invoice.notices.${name}.message`, {
          storeName: t(`invoice.storeName.${platform}`),
          appName: publisher.invoiceApp.searchName,
        })}
      />
    </View>
  ) : null;
}
